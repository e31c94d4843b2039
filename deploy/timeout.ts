/** Well within the server's deadline, so that a request that hangs is closed, not left open. */
export const REQUEST_TIMEOUT_MS = 5_000;
