import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirmation } from '@/components/modals/ConfirmationProvider';
import type { Run } from '@/core/run/runState';
import { createRun, startRun } from '@/core/run/runTransitions';
import { QUICK_TIMER_ID } from '@/core/timer/quickTimer';
import type { Timer } from '@/core/timer/timerSchema';
import { useSettings } from '@/data/settingsQueries';
import { useUpdateTimer } from '@/data/timerQueries';
import { useStackNavigation } from '@/navigation/routes';
import { waitUntilActive } from '@/services/appLifecycle';
import { getIsoDateTime } from '@/services/clock';
import { ignoreFailure } from '@/services/ignoreFailure';
import { useServices } from '@/services/services';
import { createBoundaryAlert } from '@/state/run/boundaryNotifications';
import { useRunController } from '@/state/run/runRuntime';

interface RunLauncher {
  /** Starts `timer` from its first step. Nothing that fails on the way prevents the run. */
  startTimer: (timer: Timer) => Promise<void>;
  /** Opens the Run screen for `run`, and starts it if it is idle. */
  openRun: (run: Run) => Promise<void>;
}

export const useRunLauncher = (): RunLauncher => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { appLifecycle, clock, createId, notificationScheduler, soundPlayer } = useServices();
  const controller = useRunController();
  const settings = useSettings();
  const requestConfirmation = useConfirmation();
  const { mutate: updateTimer } = useUpdateTimer({ shouldReportFailure: false });

  const requestNotificationPermission = async (run: Run): Promise<void> => {
    if ((await notificationScheduler.getPermission()) !== 'requestable') return;
    const isAcknowledged = await requestConfirmation({
      title: t('notifications.permissionTitle'),
      message: t('notifications.permissionMessage'),
      confirmLabel: t('common.continue'),
    });
    if (!isAcknowledged) return;
    await notificationScheduler.requestPermission(createBoundaryAlert(t, run, settings));
    // The system prompt deactivates the app, and can answer before the app is active again.
    await waitUntilActive(appLifecycle);
  };

  const openRun = async (run: Run): Promise<void> => {
    await ignoreFailure(() => soundPlayer.prepareSounds(settings.canPlayInSilentMode));
    controller.loadRun(run.state.status === 'idle' ? startRun(run, clock.getNowMs()) : run);
    Keyboard.dismiss();
    navigation.navigate('Run');
  };

  const startTimer = async (timer: Timer): Promise<void> => {
    const run = createRun(createId(), timer);
    await ignoreFailure(() => requestNotificationPermission(run));
    await openRun(run);
    if (timer.id !== QUICK_TIMER_ID) {
      updateTimer({ timerId: timer.id, changes: { lastRunAt: getIsoDateTime(clock) } });
    }
  };

  return { startTimer, openRun };
};
