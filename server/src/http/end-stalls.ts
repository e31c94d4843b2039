import type { IncomingMessage, ServerResponse } from 'node:http';

export const STALLED_AFTER_MS = 60_000;
/** For one that keeps trickling. */
export const LONGEST_UPLOAD_MS = 600_000;

/** Hangs up on an upload or a download that has stopped moving, but not on one who waits for us. */
export function endStalls(request: IncomingMessage, response: ServerResponse): void {
  response.setTimeout(STALLED_AFTER_MS, () => {
    if (!request.complete || response.headersSent) response.destroy();
  });
}
