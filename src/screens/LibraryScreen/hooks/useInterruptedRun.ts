import { useEffect, useEffectEvent, useState } from 'react';

import { MS_PER_SECOND } from '@/core/duration';
import { getMonthId } from '@/core/history/sessionCalendar';
import { markSignalHandled } from '@/core/run/runSignals';
import { restoreRun, runSnapshotSchema } from '@/core/run/runSnapshot';
import type { Run } from '@/core/run/runState';
import { advanceRun, stopRun } from '@/core/run/runTransitions';
import { useRepositories } from '@/data/queryClient';
import { useTimersQuery } from '@/data/timerQueries';
import { useRunLauncher } from '@/hooks/useRunLauncher';
import { useTimerLookup } from '@/hooks/useTimerLookup';
import { readClock } from '@/services/clock';
import { ignoreFailure } from '@/services/ignoreFailure';
import { useServices } from '@/services/services';
import type { RunSample } from '@/state/run/runController';

interface InterruptedRunOffer {
  sample: RunSample;
  continueRun: () => void;
  endRun: () => void;
}

/** Looks once, at launch, for a run whose process was killed, in that run's notifications. */
export const useInterruptedRun = (): InterruptedRunOffer | null => {
  const { clock, notificationScheduler } = useServices();
  const { sessionRepository } = useRepositories();
  const areTimersLoaded = useTimersQuery().data !== undefined;
  const findTimer = useTimerLookup();
  const { openRun } = useRunLauncher();
  const [sample, setSample] = useState<RunSample | null>(null);

  const findRun = async (): Promise<Run | undefined> => {
    // Android also lists notifications that have no snapshot, such as its own group summary.
    const snapshot = (await notificationScheduler.listNotificationData())
      .map((data) => runSnapshotSchema.safeParse(data).data)
      .find(Boolean);
    const timer = snapshot && findTimer(snapshot.state.timerId);
    if (!timer) return undefined;

    // Android delivers a notification response again when the app is reopened from Recents.
    const sessions = await sessionRepository.listSessions([
      getMonthId(snapshot.state.runStartedAt),
    ]);
    const isRecorded = sessions.some(({ id }) => id === snapshot.runId);
    return isRecorded ? undefined : restoreRun(snapshot, timer, readClock(clock));
  };

  const reopenRun = async (interruptedRun: Run, shouldStop: boolean): Promise<void> => {
    await ignoreFailure(notificationScheduler.clearNotifications);
    const nowMs = clock.getNowMs();
    // A notification already signaled the current second.
    const run = markSignalHandled(advanceRun(interruptedRun, nowMs), nowMs);
    await openRun(shouldStop && run.state.status === 'running' ? stopRun(run, nowMs) : run);
  };

  /** Offers `interruptedRun` at its true position, or opens Done if it has finished. */
  const presentRun = useEffectEvent((interruptedRun: Run) => {
    const nowMs = clock.getNowMs();
    const run = advanceRun(interruptedRun, nowMs);
    const isFinished = run.state.status === 'finished';
    setSample(isFinished ? null : { run, nowMs });
    if (isFinished) void reopenRun(run, false);
  });

  const checkForRun = useEffectEvent(async () => {
    const run = await findRun();
    if (run) presentRun(run);
    else await notificationScheduler.clearNotifications();
  });

  useEffect(() => {
    if (areTimersLoaded) void ignoreFailure(() => checkForRun());
  }, [areTimersLoaded]);

  // The run's clock does not wait for the answer.
  useEffect(() => {
    if (!sample) return undefined;
    const timeoutId = setTimeout(() => presentRun(sample.run), MS_PER_SECOND);
    return () => clearTimeout(timeoutId);
  }, [sample]);

  if (!sample) return null;

  const answerOffer = (shouldStop: boolean): void => {
    setSample(null);
    void reopenRun(sample.run, shouldStop);
  };
  return { sample, continueRun: () => answerOffer(false), endRun: () => answerOffer(true) };
};
