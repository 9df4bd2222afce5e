export const ACCESS_TOKEN_MS = 15 * 60_000;

/** How long the phone waits for an answer. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** The server begins no write later than this after it arrived, so none begins once the phone has timed out. */
export const WRITE_DEADLINE_MS = REQUEST_TIMEOUT_MS - 5000;
