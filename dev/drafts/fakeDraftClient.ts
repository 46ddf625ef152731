import { createFailure, createSuccess, type Result } from '@/core/result';
import type { TimerDefinition } from '@/core/timer/definitionSchema';
import { TRANSLATIONS } from '@/i18n/translations';
import type { DraftClient, DraftFailure } from '@/services/draftClient';

import {
  EXAMPLE_DRAFTS,
  type ExampleId,
  INTERVAL_DESCRIPTION,
  INTERVAL_DRAFT,
  SAMPLE_DRAFT,
} from './fixedDrafts';

const REPLY_DELAY_MS = 700;
const SLOW_REPLY_DELAY_MS = 8000;

const REPLIES_BY_TRIGGER_WORD = new Map<string, Result<unknown, DraftFailure>>([
  ['malformed', createSuccess({ items: 'not a list' })],
  ['error', createFailure('serverError')],
  ['timeout', createFailure('timeout')],
  ['busy', createFailure('rateLimited')],
  ['nonsense', createFailure('notATimer')],
]);

const getFixedDraft = (description: string): TimerDefinition => {
  if (description === INTERVAL_DESCRIPTION) return INTERVAL_DRAFT;
  const exampleId = (Object.keys(EXAMPLE_DRAFTS) as ExampleId[]).find((id) =>
    Object.values(TRANSLATIONS).some(
      ({ translation }) => translation.describe.examples[id] === description,
    ),
  );
  return exampleId ? EXAMPLE_DRAFTS[exampleId] : SAMPLE_DRAFT;
};

/** Replies with a fixed draft, or with the failure that a trigger word selects. It parses nothing. */
export const fakeDraftClient: DraftClient = {
  requestDraft: (description, signal) =>
    new Promise((resolve) => {
      const words = description.toLowerCase().split(/\W+/);
      const reply =
        words.map((word) => REPLIES_BY_TRIGGER_WORD.get(word)).find(Boolean) ??
        createSuccess(getFixedDraft(description));
      setTimeout(
        () => resolve(reply),
        words.includes('slow') ? SLOW_REPLY_DELAY_MS : REPLY_DELAY_MS,
      );
      signal.addEventListener('abort', () => resolve(createFailure('cancelled')));
    }),
};
