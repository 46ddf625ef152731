import { z } from 'zod';

export const MAX_DESCRIPTION_LENGTH = 1000;

/** The body of `POST /draft`. It is strict, so that no identifier can accompany a description. */
export const draftRequestSchema = z.strictObject({
  description: z.string().max(MAX_DESCRIPTION_LENGTH).trim().min(1),
});

export type DraftRequest = z.infer<typeof draftRequestSchema>;
