import type { FastifyError, FastifyReply } from 'fastify';

import type { TimerDefinition } from '@/core/timer/definitionSchema';

import { type DraftError, STATUS_BY_ERROR_CODE } from '../errors';

type Outcome = 'drafted' | 'clientDisconnected' | DraftError['code'];

/** Writes the only log line of a request. It takes no text from the request or the model. */
export const logOutcome = (reply: FastifyReply, outcome: Outcome, cause?: string): void => {
  const level = reply.statusCode >= 500 ? 'error' : 'info';
  reply.log[level]({ outcome, cause, durationMs: Math.round(reply.elapsedTime) }, 'Request ended');
};

export const sendTimer = (reply: FastifyReply, timer: TimerDefinition): FastifyReply => {
  logOutcome(reply, 'drafted');
  return reply.send({ timer });
};

export const sendError = (
  reply: FastifyReply,
  { code, cause, retryAfterSec }: DraftError,
): FastifyReply => {
  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
  reply.code(STATUS_BY_ERROR_CODE[code]);
  logOutcome(reply, code, cause);
  return reply.send({ error: code });
};

/** Returns the name and stack frames of `error`, without its message, which may quote a request. */
const formatStackTrace = ({ name, message, stack = '' }: Error): string =>
  [name, ...stack.split('\n').slice(message.split('\n').length)].join('\n');

/** Classifies an error thrown by Fastify's body parser, the rate limiter or a defect. */
export const classifyThrownError = (error: FastifyError): DraftError => {
  const { statusCode = 500 } = error;
  if (statusCode === STATUS_BY_ERROR_CODE.bodyTooLarge) return { code: 'bodyTooLarge' };
  if (statusCode === STATUS_BY_ERROR_CODE.rateLimited) return { code: 'rateLimited' };
  if (statusCode < 500) return { code: 'invalidRequest' };
  return { code: 'internalError', cause: formatStackTrace(error) };
};
