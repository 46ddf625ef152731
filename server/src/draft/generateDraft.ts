import { repairDraft } from '@/core/draft/repairDraft';
import { createFailure, createSuccess, type Result } from '@/core/result';
import type { TimerDefinition } from '@/core/timer/definitionSchema';

import { type ParsedModelReply, parseModelReply } from './parseModelReply';
import { buildDraftMessages, buildRepairMessages } from './prompt';
import type { DraftError } from '../errors';
import type { LanguageModel } from '../model/languageModel';

export type DraftResult = Result<TimerDefinition, DraftError>;

const getDraftResult = ({ timer, issues }: ParsedModelReply): DraftResult => {
  if (timer === null) return createFailure({ code: 'notATimer' });
  // A timer that violates only cross-field rules is sent unchanged: the app clamps it and says so.
  if (timer && (issues.length === 0 || repairDraft(timer))) return createSuccess(timer);
  return createFailure({ code: 'modelFailed', cause: 'invalidTimer' });
};

/** Calls `model` once, and once more with the validation errors if its reply is invalid. */
export const generateDraft = async (
  model: LanguageModel,
  description: string,
  signal: AbortSignal,
): Promise<DraftResult> => {
  const messages = buildDraftMessages(description);
  const completion = await model.requestCompletion(messages, signal);
  if (!completion.isOk) return completion;

  const reply = parseModelReply(completion.value);
  if (reply.issues.length === 0) return getDraftResult(reply);

  const repairMessages = [...messages, ...buildRepairMessages(completion.value, reply.issues)];
  const repairCompletion = await model.requestCompletion(repairMessages, signal);
  if (!repairCompletion.isOk) return repairCompletion;
  return getDraftResult(parseModelReply(repairCompletion.value));
};
