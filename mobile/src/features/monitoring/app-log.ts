import { ApiError, INVALID } from '@open-house/contract/core/errors';
import { MAX_BATCH_ENTRIES, type LogEntry } from '@open-house/contract/monitoring/endpoints';
import { framesOf, scrubMessage } from '@open-house/contract/monitoring/scrub';
import type { Storage } from '../../device/storage';

const KEY = 'app-log';

function describe(error: unknown): LogEntry['error'] {
  if (!(error instanceof Error))
    return { message: 'A value that is no error was thrown', frames: [] };
  // A refusal's message is written for a person, and can name another.
  const message = error instanceof ApiError ? `Refused: ${error.code}` : String(error);
  return { message: scrubMessage(message), frames: framesOf(error.stack ?? '') };
}

/**
 * Screen views and errors on their way to the server. They wait in storage, so that a crash which
 * ends the app is still reported. No method rejects: a failure to log must not be logged in turn.
 */
export class AppLog {
  private route = '/';
  private storing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly send: (entries: LogEntry[]) => Promise<void>,
  ) {}

  async view(route: string): Promise<void> {
    this.route = route;
    await this.change((entries) => [...entries, { route }]);
  }

  async error(error: unknown): Promise<void> {
    const entry = { route: this.route, error: describe(error) };
    await this.change((entries) => [...entries, entry]);
  }

  async flush(): Promise<void> {
    const batch = await this.change(() => []);
    if (batch.length === 0) return;
    try {
      await this.send(batch);
    } catch (error) {
      const isHopeless = error instanceof ApiError && error.code === INVALID.code;
      if (!isHopeless) await this.change((newer) => [...batch, ...newer]);
    }
  }

  /** Gives what was stored before. Past one batch, the oldest views go first and errors last. */
  private change(step: (entries: LogEntry[]) => LogEntry[]): Promise<LogEntry[]> {
    const changed = this.storing
      .then(async () => {
        const before = JSON.parse((await this.storage.getItem(KEY)) ?? '[]') as LogEntry[];
        const after = step(before)
          .sort((a, b) => Number('error' in a) - Number('error' in b))
          .slice(-MAX_BATCH_ENTRIES);
        await this.storage.setItem(KEY, JSON.stringify(after));
        return before;
      })
      .catch(() => []);
    this.storing = changed;
    return changed;
  }
}
