import type { TFunction } from 'i18next';

import { formatDuration } from '@/core/duration';
import { getCurrentStep, isRunCompleted } from '@/core/run/runPosition';
import { getBoundarySignal } from '@/core/run/runSignals';
import { convertToEpochMs, createRunSnapshot } from '@/core/run/runSnapshot';
import type { Run } from '@/core/run/runState';
import { listUpcomingBoundaries, type UpcomingBoundary } from '@/core/run/upcomingBoundaries';
import type { Settings } from '@/core/settings/settingsSchema';
import { formatProgress } from '@/i18n/formatRun';
import { formatStepName, joinDetails } from '@/i18n/formatTimer';
import { readClock } from '@/services/clock';
import type {
  BoundaryNotification,
  NotificationAlert,
} from '@/services/notifications/notificationScheduler';

import type { RunEnvironment } from './runEnvironment';

/** Returns the sound and vibration of the boundary that `run` last crossed, after the settings. */
export const createBoundaryAlert = (
  t: TFunction,
  run: Run,
  settings: Settings,
): NotificationAlert => {
  const signal = getBoundarySignal(run);
  const soundId = run.isMuted || settings.volume === 0 ? null : signal.soundId;
  const vibrationPattern = settings.vibrationOn ? signal.vibrationPattern : null;
  const channelName = joinDetails([
    t(`sounds.${soundId ?? 'none'}`),
    t(`vibrations.${vibrationPattern ?? 'none'}`),
  ]);
  return { soundId, vibrationPattern, channelName };
};

const formatBoundary = (
  t: TFunction,
  { run, isBeforeGap }: UpcomingBoundary,
): Pick<BoundaryNotification, 'title' | 'body'> => {
  if (isRunCompleted(run)) return { title: t('session.titles.completed'), body: run.timer.name };
  const flatStep = getCurrentStep(run);
  const { isManualAdvance, durationSec } = flatStep.step;
  return {
    title: joinDetails([
      formatStepName(t, flatStep),
      isManualAdvance ? t('run.waitingForTap') : formatDuration(durationSec),
    ]),
    body: isBeforeGap
      ? t('notifications.openApp')
      : joinDetails([formatProgress(t, run), run.timer.name]),
  };
};

export const listBoundaryNotifications = (
  run: Run,
  { services, i18n: { t }, getSettings }: RunEnvironment,
): BoundaryNotification[] => {
  const clockReading = readClock(services.clock);
  const data = createRunSnapshot(run, clockReading);
  const { maxNotificationCount } = services.notificationScheduler;
  return listUpcomingBoundaries(run, maxNotificationCount).map((boundary) => ({
    ...formatBoundary(t, boundary),
    epochMs: convertToEpochMs(boundary.run.state.stepStartedAt, clockReading),
    alert: createBoundaryAlert(t, boundary.run, getSettings()),
    data,
  }));
};
