/** The `error` member of each error reply, with its HTTP status. */
export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  notFound: 404,
  bodyTooLarge: 413,
  notATimer: 422,
  rateLimited: 429,
  internalError: 500,
  modelFailed: 502,
  overCapacity: 503,
  timeout: 504,
} as const;

export interface DraftError {
  code: keyof typeof STATUS_BY_ERROR_CODE;
  /** For the log only. Never contains text from the client or the model's vendor. */
  cause?: string;
  retryAfterSec?: number;
}
