import { createStore, type StoreApi } from 'zustand';

import { getNextSecondMs } from '@/core/run/runPosition';
import { findDueSignal, markSignalHandled, type RunSignal } from '@/core/run/runSignals';
import type { Run } from '@/core/run/runState';
import { advanceRun, type RunTransition } from '@/core/run/runTransitions';
import type { Clock } from '@/services/clock';

/** A run as of `nowMs`. */
export interface RunSample {
  run: Run;
  nowMs: number;
}

export interface RunController {
  /** Changes once a second while the run is running, and once for each command. */
  sampleStore: StoreApi<RunSample | null>;
  /** Replaces the current run with a started or restored one. */
  loadRun: (run: Run) => void;
  unloadRun: () => void;
  /** Does nothing if the run has finished by now. */
  applyTransition: (transition: RunTransition) => void;
  /** Advances to the true position and replaces the timeout. */
  syncRun: () => void;
}

/** Owns the current run and its one timeout, which is armed for the step's next whole second. */
export const createRunController = (
  clock: Clock,
  onSignal: (signal: RunSignal, run: Run) => void,
): RunController => {
  const sampleStore = createStore<RunSample | null>(() => null);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const publishRun = (run: Run, nowMs: number): void => {
    clearTimeout(timeoutId);
    if (run.state.status === 'running') {
      timeoutId = setTimeout(handleTimeout, getNextSecondMs(run, nowMs) - nowMs);
    }
    // The signal goes out before the store changes, so that rendering never delays a cue.
    const signal = findDueSignal(run, nowMs);
    if (signal) onSignal(signal, run);
    sampleStore.setState({ run: signal ? markSignalHandled(run, nowMs) : run, nowMs });
  };

  const applyTransition = (transition: RunTransition): void => {
    const sample = sampleStore.getState();
    if (!sample || sample.run.state.status === 'finished') return;
    const nowMs = clock.getNowMs();
    const run = advanceRun(sample.run, nowMs);
    publishRun(run.state.status === 'finished' ? run : transition(run, nowMs), nowMs);
  };

  const syncRun = (): void => applyTransition((run) => run);

  const handleTimeout = (): void => {
    const sample = sampleStore.getState();
    const earlyMs = sample ? getNextSecondMs(sample.run, sample.nowMs) - clock.getNowMs() : 0;
    if (earlyMs > 0) timeoutId = setTimeout(handleTimeout, earlyMs);
    else syncRun();
  };

  return {
    sampleStore,
    applyTransition,
    syncRun,
    loadRun: (run) => {
      const nowMs = clock.getNowMs();
      publishRun(advanceRun(run, nowMs), nowMs);
    },
    unloadRun: () => {
      clearTimeout(timeoutId);
      sampleStore.setState(null);
    },
  };
};
