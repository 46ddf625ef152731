import { once } from 'node:events';

import { createFailure, createSuccess } from '@/core/result';
import { defineGroup, defineStep } from '@/core/timer/definitionFactories';

/** By default: 2 × (Work 40 s, Rest 20 s). */
export const buildDefinition = (overrides = {}) => ({
  name: 'Intervals',
  items: [defineGroup(2, [defineStep('Work', 40, '#D92D3A'), defineStep('Rest', 20, '#2563EB')])],
  skipFinalStep: false,
  progressMode: 'steps',
  ...overrides,
});

export const buildCompletion = (timer = buildDefinition()) =>
  createSuccess(JSON.stringify({ timer }));

/** Resolves to each of `completions` in turn, and then to a valid timer. */
export const createFakeLanguageModel = (...completions) => ({
  requestCompletion: jest.fn(async () => completions.shift() ?? buildCompletion()),
});

/** Replies only on `finishCalls` or an abort. `firstCall` resolves to the first call's signal. */
export const createPendingLanguageModel = () => {
  let reportCall;
  let finishCalls;
  const firstCall = new Promise((resolve) => (reportCall = resolve));
  const completion = new Promise((resolve) => (finishCalls = () => resolve(buildCompletion())));

  const requestCompletion = (_messages, signal) => {
    reportCall(signal);
    const abortFailure = once(signal, 'abort').then(() => createFailure({ code: 'modelFailed' }));
    return Promise.race([completion, abortFailure]);
  };
  return { requestCompletion, firstCall, finishCalls };
};
