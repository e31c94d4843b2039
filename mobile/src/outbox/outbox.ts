import {
  ApiError,
  isRefusal,
  isTemporary,
  SIGNED_OUT,
  type Refusal,
} from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import { Observable } from '../api/observable';
import type { Device } from '../device/device';
import type { QueuedWrite } from './queued-writes';

export type OutboxEntry<Write = QueuedWrite> = Write & {
  key: string;
  /** What the person reads in the list of things waiting. */
  label: string;
  queuedAt: Instant;
  refusal?: Refusal;
};

export type Delivery = 'sent' | 'queued';

/** For a line whose entries build on one another. */
export interface OutboxRules<Write> {
  /** It waits until the earlier one has been accepted. */
  dependsOn: (write: Write, earlier: Write) => boolean;
  /** Why an entry stays unsent when the one that it depends on is dismissed. */
  orphaned: Refusal;
  /** A refusal that time alone lifts. The entry is tried again, and others pass it. */
  notYet: Refusal;
}

/** How long a screen waits on the server before it moves on and says "saved on this phone". */
const PATIENCE_MS = 3_000;
const LONGEST_RETRY_MS = 30_000;

function isFinal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTemporary(error) && error.status !== SIGNED_OUT.status;
}

/** For a deleted account: what waits in any of its lines can never be sent. */
export async function eraseOutboxes(
  { storage }: Pick<Device, 'storage'>,
  accountId: string,
): Promise<void> {
  for (const key of await storage.getAllKeys())
    if (key.startsWith('outbox:') && key.includes(`${accountId}:`)) await storage.removeItem(key);
}

/**
 * One account's unsent writes, stored before they are confirmed and sent in order. Each has a
 * storage key of its own, so two browser tabs cannot overwrite each other's.
 */
export class Outbox<Write extends object = QueuedWrite> {
  readonly entries = new Observable<OutboxEntry<Write>[]>([]);
  /** Entries are waiting for more than the moment that sending takes. */
  readonly isBehind = new Observable(false);
  private readonly prefix: string;
  private readonly watchers = new Map<string, (outcome: Delivery | ApiError) => boolean>();
  private sending = Promise.resolve();
  private nextRound?: Promise<void>;
  private storing: Promise<unknown> = Promise.resolve();
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'newId'>,
    accountId: string,
    private readonly send: (write: Write) => Promise<void>,
    private readonly rules?: OutboxRules<Write>,
  ) {
    this.prefix = `outbox:${accountId}:`;
  }

  /** Rejects if it cannot be stored or is refused at once. Only a form still open takes it back. */
  async submit(write: Write, label: string, isFormOpen = (): boolean => true): Promise<Delivery> {
    const key = await this.append(write, label);
    const outcome = this.isBehind.get() ? 'queued' : this.watch(key, isFormOpen);
    void this.flush();
    return outcome;
  }

  /** For a screen that shows its own entries, refused ones too. Rejects only if it cannot be stored. */
  async add(write: Write, label: string): Promise<void> {
    await this.append(write, label);
    void this.flush();
  }

  /** Puts refused entries back in line, as they are or corrected. */
  async resend(...entries: OutboxEntry<Write>[]): Promise<void> {
    await this.change(async () => {
      for (const entry of entries) await this.store({ ...entry, refusal: undefined });
    });
    await this.flush();
  }

  dismiss({ key }: OutboxEntry<Write>): Promise<void> {
    return this.change(async () => {
      for (const entry of this.entries.get())
        if (this.awaitedBy(entry)?.key === key)
          await this.store({ ...entry, refusal: this.rules?.orphaned });
      await this.device.storage.removeItem(key);
    });
  }

  /** The unsent entry that this one waits for, if any. */
  awaitedBy(entry: OutboxEntry<Write>): OutboxEntry<Write> | undefined {
    return this.entries
      .get()
      .filter((earlier) => earlier.key < entry.key && this.rules?.dependsOn(entry, earlier))
      .at(-1);
  }

  /** Sends what waits, after any round that is under way: there is one sender at a time. */
  flush(): Promise<void> {
    this.nextRound ??= this.sending = this.sending.then(async () => {
      this.nextRound = undefined;
      clearTimeout(this.retry);
      await this.sendAll().catch(() => this.fallBehind());
    });
    return this.nextRound;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retry);
  }

  /** Gives the new entry's key. */
  private append(write: Write, label: string): Promise<string> {
    return this.change(async () => {
      const last = parseInt((await this.keys()).at(-1)?.slice(this.prefix.length) ?? '0', 10);
      const next = `${this.prefix}${String(last + 1).padStart(9, '0')}:${this.device.newId()}`;
      await this.store({ ...write, key: next, label, queuedAt: new Date().toISOString() });
      return next;
    });
  }

  private async watch(key: string, isFormOpen: () => boolean): Promise<Delivery> {
    const patience = setTimeout(() => this.releaseWatchers(), PATIENCE_MS);
    const outcome = await new Promise<Delivery | ApiError>((resolve) =>
      this.watchers.set(key, (heard) => {
        resolve(heard);
        return isFormOpen();
      }),
    );
    clearTimeout(patience);
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  /** False when no screen is waiting to hear. */
  private tell(key: string, outcome: Delivery | ApiError): boolean {
    const isHeard = this.watchers.get(key)?.(outcome) ?? false;
    this.watchers.delete(key);
    return isHeard;
  }

  private releaseWatchers(): void {
    this.isBehind.set(true);
    for (const key of this.watchers.keys()) this.tell(key, 'queued');
  }

  private fallBehind(): void {
    this.releaseWatchers();
    if (this.isStopped) return;
    this.retry = setTimeout(
      () => void this.flush(),
      Math.min(250 * 2 ** this.failures++, LONGEST_RETRY_MS),
    );
  }

  private async sendAll(): Promise<void> {
    await this.change(() => Promise.resolve());
    const postponed = new Set<string>();
    const isReady = (entry: OutboxEntry<Write>): boolean =>
      !entry.refusal && !postponed.has(entry.key) && !this.awaitedBy(entry);
    for (;;) {
      const entry = this.entries.get().find(isReady);
      if (!entry || this.isStopped) break;
      try {
        await this.sendOne(entry);
        this.failures = 0;
      } catch (error) {
        if (!this.isNotYet(error)) throw error;
        postponed.add(entry.key);
      }
    }
    if (postponed.size > 0) return this.fallBehind();
    for (const entry of this.entries.get())
      if (this.awaitedBy(entry)) this.tell(entry.key, 'queued');
    this.isBehind.set(false);
  }

  private isNotYet(error: unknown): boolean {
    return this.rules !== undefined && isRefusal(error, this.rules.notYet);
  }

  private async sendOne(entry: OutboxEntry<Write>): Promise<void> {
    try {
      await this.send(entry);
      this.tell(entry.key, 'sent');
    } catch (error) {
      if (!isFinal(error) || this.isNotYet(error)) throw error;
      const { code, status, message } = error;
      const isShownOnItsForm = this.tell(entry.key, error);
      if (!isShownOnItsForm)
        return this.change(() => this.store({ ...entry, refusal: { code, status, message } }));
    }
    await this.change(() => this.device.storage.removeItem(entry.key));
  }

  private store(entry: OutboxEntry<Write>): Promise<void> {
    return this.device.storage.setItem(entry.key, JSON.stringify(entry));
  }

  private async keys(): Promise<string[]> {
    const allKeys = await this.device.storage.getAllKeys();
    return allKeys.filter((key) => key.startsWith(this.prefix)).sort();
  }

  private async load(): Promise<OutboxEntry<Write>[]> {
    const { storage } = this.device;
    const stored = await Promise.all((await this.keys()).map((key) => storage.getItem(key)));
    return stored.flatMap((json) => (json ? [JSON.parse(json) as OutboxEntry<Write>] : []));
  }

  /** Steps on storage take turns, and after each `entries` holds what is really there. */
  private change<T>(step: () => Promise<T>): Promise<T> {
    const result = this.storing.then(async () => {
      const value = await step();
      this.entries.set(await this.load());
      return value;
    });
    this.storing = result.catch(() => {});
    return result;
  }
}
