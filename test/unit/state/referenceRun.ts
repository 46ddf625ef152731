/** The run rules in their plainest form: a countdown that is told how much time has passed. */
export const createReferenceRun = (steps) => {
  let index, remainingMs, stepElapsedMs, runElapsedMs, isPaused;

  const enterStep = (nextIndex) => {
    const step = steps[nextIndex];
    index = nextIndex;
    stepElapsedMs = 0;
    remainingMs = !step || step.isManualAdvance ? Infinity : step.durationSec * 1000;
  };

  const commands = {
    pause: () => (isPaused = true),
    resume: () => (isPaused = false),
    skip: () => enterStep(index + 1),
    back: () => enterStep(Math.max(index - 1, 0)),
    extend: () => (remainingMs += 10_000),
    shorten: () => (remainingMs <= 10_000 ? enterStep(index + 1) : (remainingMs -= 10_000)),
    restart: () => {
      enterStep(0);
      runElapsedMs = 0;
      isPaused = false;
    },
  };
  commands.restart();

  return {
    applyCommand: (name) => index < steps.length && commands[name](),

    passTime: (durationMs) => {
      let unspentMs = durationMs;
      while (unspentMs > 0 && !isPaused && index < steps.length) {
        const spentMs = Math.min(unspentMs, remainingMs);
        unspentMs -= spentMs;
        remainingMs -= spentMs;
        stepElapsedMs += spentMs;
        runElapsedMs += spentMs;
        if (remainingMs === 0) enterStep(index + 1);
      }
    },

    getView: () => {
      if (index === steps.length) return { status: 'finished', runElapsedMs };
      const displayedSec =
        remainingMs === Infinity ? Math.floor(stepElapsedMs / 1000) : Math.ceil(remainingMs / 1000);
      return { status: isPaused ? 'paused' : 'running', flatIndex: index, displayedSec };
    },
  };
};
