import { z } from 'zod';

import { parseJson } from '@/core/json';
import { createFailure, createSuccess, type Result } from '@/core/result';
import { DRAFT_REQUEST_TIMEOUT_MS } from '@/services/draftClient';

const MAX_ATTEMPT_COUNT = 5;
/** A longer Retry-After means that the daily limit is reached. */
const MAX_RETRY_AFTER_SEC = 120;

const replySchema = z.union([
  z.object({ timer: z.looseObject({}) }),
  z.object({ error: z.string() }),
]);

export type DraftReply = z.infer<typeof replySchema>;
export type WaitForRetry = (delaySec: number) => Promise<void>;

interface HttpReply {
  status: number;
  retryAfterSec: number;
  body: unknown;
}

// The app's client is not used here, because it discards Retry-After and the error code.
const postDescription = async (url: string, description: string): Promise<HttpReply> => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ description }),
    signal: AbortSignal.timeout(DRAFT_REQUEST_TIMEOUT_MS),
  });
  return {
    status: response.status,
    retryAfterSec: Number(response.headers.get('retry-after')) || 1,
    body: parseJson(await response.text()),
  };
};

/** Requests a draft, retrying 429 and 503. A failure means that the evaluation cannot continue. */
export const fetchDraftReply = async (
  serverUrl: string,
  description: string,
  waitForRetry: WaitForRetry,
): Promise<Result<DraftReply, string>> => {
  const url = `${serverUrl.replace(/\/$/, '')}/draft`;

  for (let attemptNumber = 1; ; attemptNumber++) {
    const reply = await postDescription(url, description).catch(() => undefined);
    if (!reply) return createFailure(`No reply from ${url}. Start the server, or pass --url.`);

    const { status, retryAfterSec, body } = reply;
    if (status !== 429 && status !== 503) {
      const parsed = replySchema.safeParse(body);
      return parsed.success && status !== 404
        ? createSuccess(parsed.data)
        : createFailure(`${url} is not a draft endpoint (status ${status}). Check --url.`);
    }
    if (retryAfterSec > MAX_RETRY_AFTER_SEC || attemptNumber === MAX_ATTEMPT_COUNT) {
      return createFailure(
        `The server is at its limit (status ${status}, Retry-After ${retryAfterSec} s).`,
      );
    }
    await waitForRetry(retryAfterSec);
  }
};
