import { setTimeout as waitMs } from 'node:timers/promises';

import { createFailure, createSuccess } from '@/core/result';
import { defineCountdownCue, defineGroup, defineStep } from '@/core/timer/definitionFactories';
import { STEP_COLORS } from '@/core/timer/stepColors';

import type { ModelReply } from '../../server/src/draft/modelReplySchema';
import type { LanguageModel } from '../../server/src/model/languageModel';
import { REQUEST_DEADLINE_MS } from '../../server/src/timeouts';

const SLOW_REPLY_DELAY_MS = 8000;

const SAMPLE_REPLY: ModelReply = {
  timer: {
    name: 'Sample from the dev server',
    items: [
      defineGroup(5, [
        defineStep('Work', 40, STEP_COLORS.red, [defineCountdownCue(3)]),
        defineStep('Rest', 20, STEP_COLORS.blue),
      ]),
    ],
    skipFinalStep: true,
    progressMode: 'rounds',
  },
};

const getDelayMs = (words: string[]): number => {
  if (words.includes('timeout')) return 2 * REQUEST_DEADLINE_MS;
  return words.includes('slow') ? SLOW_REPLY_DELAY_MS : 0;
};

/** Replies with `SAMPLE_REPLY`, unless the description has a trigger word (see docs/server.md). */
export const fakeModel: LanguageModel = {
  requestCompletion: async (messages, signal) => {
    const description = messages.find(({ role }) => role === 'user')?.content ?? '';
    const words = description.toLowerCase().split(/\W+/);
    try {
      await waitMs(getDelayMs(words), undefined, { signal });
    } catch {
      return createFailure({ code: 'modelFailed', cause: 'aborted' });
    }

    if (words.includes('error')) return createFailure({ code: 'modelFailed', cause: 'status500' });
    if (words.includes('malformed')) return createSuccess('{"timer":');
    return createSuccess(
      JSON.stringify(words.includes('nonsense') ? { timer: null } : SAMPLE_REPLY),
    );
  },
};
