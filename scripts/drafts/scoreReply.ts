import { isDeepStrictEqual } from 'node:util';

import { createTransientTimer } from '@/core/draft/createTransientTimer';
import { repairDraft } from '@/core/draft/repairDraft';
import { flattenTimer } from '@/core/timer/flattenTimer';

import type { DraftReply } from './fetchDraftReply';
import type { DraftExample } from './parseExamples';

/** The flattened durations that the app would run, or an error code. */
type DraftOutcome = number[] | string;

export interface Score {
  isCorrect: boolean;
  expected: DraftOutcome;
  actual: DraftOutcome;
}

const getOutcome = (reply: DraftReply): DraftOutcome => {
  if ('error' in reply) return reply.error;
  const draft = repairDraft(reply.timer);
  if (!draft) return 'invalidReply';
  return flattenTimer(createTransientTimer(draft.definition)).map(({ step }) => step.durationSec);
};

export const scoreReply = (example: DraftExample, reply: DraftReply): Score => {
  const { expectedDurationsSec, trailingRestOptional } = example;
  const expected = expectedDurationsSec ?? 'notATimer';
  const actual = getOutcome(reply);
  const isCorrect =
    isDeepStrictEqual(actual, expected) ||
    (trailingRestOptional && isDeepStrictEqual(actual, expectedDurationsSec?.slice(0, -1)));
  return { isCorrect, expected, actual };
};
