import type { FastifyReply, FastifyRequest } from 'fastify';

import { draftRequestSchema } from '@/core/draft/draftRequest';
import { createFailure } from '@/core/result';

import { logOutcome, sendError, sendTimer } from './replies';
import { type DraftResult, generateDraft } from '../draft/generateDraft';
import type { LanguageModel } from '../model/languageModel';
import { REQUEST_DEADLINE_MS } from '../timeouts';

/** Runs `generate` with a signal that aborts at the deadline or when the client disconnects. */
const runWithDeadline = async (
  reply: FastifyReply,
  generate: (signal: AbortSignal) => Promise<DraftResult>,
): Promise<DraftResult> => {
  const controller = new AbortController();
  const abortGeneration = (): void => controller.abort();
  const deadlineTimeout = setTimeout(abortGeneration, REQUEST_DEADLINE_MS - reply.elapsedTime);
  // Not `request.signal`: it follows the request stream, which closes once the body is read.
  reply.raw.once('close', abortGeneration);
  try {
    const draft = await generate(controller.signal);
    return controller.signal.aborted ? createFailure({ code: 'timeout' }) : draft;
  } finally {
    clearTimeout(deadlineTimeout);
    reply.raw.off('close', abortGeneration);
  }
};

export const handleDraftRequest = async (
  model: LanguageModel,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> => {
  const body = draftRequestSchema.safeParse(request.body);
  if (!body.success) return sendError(reply, { code: 'invalidRequest' });

  const { description } = body.data;
  const draft = await runWithDeadline(reply, (signal) => generateDraft(model, description, signal));
  if (reply.raw.destroyed) {
    logOutcome(reply, 'clientDisconnected');
    return reply.hijack();
  }
  return draft.isOk ? sendTimer(reply, draft.value) : sendError(reply, draft.error);
};
