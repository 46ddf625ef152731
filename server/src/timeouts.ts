/** Counted from the arrival of the headers. It keeps a request under 25 s; the app waits 30 s. */
export const REQUEST_DEADLINE_MS = 24_000;

/** The time that a client has to send its headers and body. */
export const UPLOAD_TIMEOUT_MS = 10_000;

/** How often Node enforces `UPLOAD_TIMEOUT_MS`. Its default of 30 s exceeds the deadline. */
export const UPLOAD_CHECK_INTERVAL_MS = 1000;

/** After a shutdown signal, connections that are still open at this time are closed. */
export const SHUTDOWN_TIMEOUT_MS = 25_000;
