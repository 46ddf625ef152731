import { isRunCompleted } from '@/core/run/runPosition';
import { createRequiredContext } from '@/createRequiredContext';
import type { Unsubscribe } from '@/services/appLifecycle';
import { ignoreFailure } from '@/services/ignoreFailure';

import { createBackgroundAlerts } from './backgroundAlerts';
import { createRunController, type RunController, type RunSample } from './runController';
import type { RunEnvironment } from './runEnvironment';
import { createSignalPlayer } from './signalPlayer';

export interface RunRuntime {
  controller: RunController;
  /** Starts following the app's lifecycle. The returned function also ends the current run. */
  connectRuntime: () => Unsubscribe;
}

/** Routes a run's signals: to the app while it is active, and to notifications while it is not. */
export const createRunRuntime = (environment: RunEnvironment): RunRuntime => {
  const { appLifecycle, clock, soundPlayer, speechSynthesizer } = environment.services;
  const playSignal = createSignalPlayer(environment);
  const backgroundAlerts = createBackgroundAlerts(environment);

  const controller = createRunController(clock, (signal, run) => {
    if (signal.kind === 'boundary' && backgroundAlerts.isSignalingBoundaries()) return;
    playSignal(signal, run);
  });

  const handleSampleChange = (sample: RunSample | null): void => {
    if (!sample || isRunCompleted(sample.run)) return;
    if (sample.run.state.status !== 'running') {
      backgroundAlerts.clearAlerts();
      void ignoreFailure(speechSynthesizer.stopSpeech);
    } else if (!appLifecycle.isActive()) {
      backgroundAlerts.scheduleAlerts(sample.run);
    }
  };

  const handleLifecycleChange = (isActive: boolean): void => {
    // expo-audio resumes a sound that was interrupted by leaving the app.
    if (isActive) void ignoreFailure(soundPlayer.stopSounds);
    // The sync precedes the clear, so a boundary that was just notified does not play again.
    controller.syncRun();
    if (isActive) backgroundAlerts.clearAlerts();
  };

  return {
    controller,
    connectRuntime: () => {
      const unsubscribeFromSamples = controller.sampleStore.subscribe(handleSampleChange);
      const unsubscribeFromLifecycle = appLifecycle.subscribe(handleLifecycleChange);
      return () => {
        unsubscribeFromSamples();
        unsubscribeFromLifecycle();
        controller.unloadRun();
      };
    },
  };
};

export const [RunControllerContext, useRunController] =
  createRequiredContext<RunController>('RunControllerContext');
