import type { User } from '@open-house/contract/accounts/user';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient, type Call } from '@open-house/contract/core/client';
import {
  isRefusal,
  refuse,
  SIGNED_OUT,
  UNREACHABLE,
  UPDATE_REQUIRED,
} from '@open-house/contract/core/errors';
import type { LiveMessage } from '@open-house/contract/core/live';
import type { Feedback } from '@open-house/contract/feedback/feedback';
import type { Notification } from '@open-house/contract/notifications/notification';
import { notifyManager, QueryObserver, type Query } from '@tanstack/react-query';
import type { Device } from '@/device/device';
import { Outbox } from '@/outbox/outbox';
import {
  awaitsCheckIn,
  messageLineOf,
  sendQueuedMessage,
  type QueuedMessage,
} from '@/outbox/queued-messages';
import { isFeedback, QUEUED_WRITE_RULES, sendQueuedWrite } from '@/outbox/queued-writes';
import { keepSentFeedback } from '@/outbox/sent-feedback';
import { followHint } from './hints';
import { keepLiveSocket } from './live-socket';
import { Observable } from './observable';
import { createQueryClient, isOutOfDate, keepOnDisk, refresh } from './query-cache';
import { accountKey, saveExpiry, saveUser, type StoredSession } from './stored-session';
import { fetchTransport, uploadTransport, type Transport } from './transports';

const PROBE_EVERY_MS = 5_000;
const READ_CHANGES = ['updated', 'observerAdded', 'observerRemoved'];

/** Named when signed out, so that a cookie left by a sign-out with no signal counts for nothing. */
const NOBODY = 'nobody';

/** One account's line to the server, or a signed-out visitor's. Nothing in it outlives sign-out. */
export class Connection {
  readonly id: string;
  readonly queryClient = createQueryClient();
  readonly user: Observable<User | null>;
  readonly isOffline = new Observable(false);
  /** Something on show could not be refreshed. It is tried again until it can be. */
  readonly isOutOfDate = new Observable(false);
  /** The server no longer knows this session. Only the kiosk and the panic button keep working. */
  readonly isExpired: Observable<boolean>;
  /** The server takes only the outbox, safety and signing in from this release of the app. */
  readonly needsUpdate = new Observable(false);
  readonly latestNotification = new Observable<Notification | null>(null);
  readonly outbox: Outbox;
  readonly messageOutbox: Outbox<QueuedMessage>;
  readonly call: Call;
  private readonly cleanUps: (() => void)[] = [];

  private constructor(
    private readonly device: Device,
    private readonly session: StoredSession | null,
  ) {
    this.id = device.newId();
    this.user = new Observable(session?.user ?? null);
    this.isExpired = new Observable(session?.isExpired ?? false);
    this.call = this.callThrough(fetchTransport);
    this.outbox = new Outbox(
      device,
      session?.user.id ?? NOBODY,
      async (write) => {
        const reply = await sendQueuedWrite(this.call, write);
        if (isFeedback(write)) keepSentFeedback(this.queryClient, write.args, reply as Feedback);
        void refresh(this.queryClient, ['visits']);
      },
      QUEUED_WRITE_RULES,
    );
    this.messageOutbox = new Outbox(device, messageLineOf(session?.user.id ?? NOBODY), (message) =>
      this.sendMessage(message),
    );
  }

  static async open(device: Device, session: StoredSession | null): Promise<Connection> {
    const connection = new Connection(device, session);
    connection.watchSignal();
    connection.watchRefreshes();
    if (session) await connection.follow(session);
    return connection;
  }

  close(): void {
    for (const cleanUp of this.cleanUps) cleanUp();
    this.outbox.stop();
    this.messageOutbox.stop();
    this.queryClient.clear();
  }

  /** Every call's outcome tells whether the server is in reach and the session is alive. */
  callThrough(transport: Transport): Call {
    const { device, session } = this;
    const call = createClient({
      serverUrl: device.serverUrl,
      appVersion: device.release.version,
      token: session?.token,
      accountId: session?.user.id ?? NOBODY,
      transport,
    });
    return async (endpoint, ...args) => {
      try {
        const reply = await call(endpoint, ...args);
        this.isOffline.set(false);
        if (!endpoint.isEssential) this.needsUpdate.set(false);
        return reply;
      } catch (error) {
        this.isOffline.set(isRefusal(error, UNREACHABLE));
        if (isRefusal(error, UPDATE_REQUIRED)) this.needsUpdate.set(true);
        if (session && isRefusal(error, SIGNED_OUT)) this.expire();
        throw error;
      }
    };
  }

  /** The device may be in other hands by now, so it forgets all that it read. Its outbox waits. */
  private expire(): void {
    const user = this.user.get();
    if (!user || this.isExpired.get()) return;
    this.isExpired.set(true);
    this.user.set({ ...user, buyerProfile: null });
    void this.queryClient.resetQueries();
  }

  private async sendMessage(message: QueuedMessage): Promise<void> {
    const { outbox } = this;
    if ('visitId' in message.to) await outbox.flush();
    if (awaitsCheckIn(message.to, outbox.entries.get())) refuse(UNREACHABLE);
    const upload = this.callThrough(uploadTransport());
    await sendQueuedMessage(this.device, { call: this.call, upload }, message);
    // It leaves the outbox only once the thread has it, so that it never vanishes from the screen.
    await refresh(this.queryClient, ['messages']);
  }

  private sendWaiting(): void {
    void this.outbox.flush();
    void this.messageOutbox.flush();
  }

  private catchUp(): void {
    this.sendWaiting();
    void refresh(this.queryClient);
  }

  private watchSignal(): void {
    const probe = setInterval(() => {
      const unanswered = (query: Query): boolean =>
        isOutOfDate(query) || isRefusal(query.state.error, UNREACHABLE);
      const worthAsking = this.isOffline.get() ? {} : { predicate: unanswered };
      void this.queryClient.refetchQueries(
        { type: 'active', ...worthAsking },
        { cancelRefetch: false },
      );
    }, PROBE_EVERY_MS);
    this.cleanUps.push(
      () => clearInterval(probe),
      // Any answer shows that the signal is back, so the outbox need not wait for its next try.
      this.isOffline.subscribe((isOffline) => isOffline || this.sendWaiting()),
      this.device.network.onChange((isConnected) =>
        isConnected ? this.catchUp() : this.isOffline.set(true),
      ),
    );
  }

  private watchRefreshes(): void {
    const reads = this.queryClient.getQueryCache();
    // Batched, so that screens hear of it in the same render as of the reply.
    const check = notifyManager.batchCalls(() =>
      this.isOutOfDate.set(reads.getAll().some(isOutOfDate)),
    );
    this.cleanUps.push(reads.subscribe(({ type }) => READ_CHANGES.includes(type) && check()));
  }

  private async follow({ user, token }: StoredSession): Promise<void> {
    const { device, queryClient } = this;
    const me = new QueryObserver(queryClient, {
      queryKey: ['me'],
      queryFn: () => this.call(accountsApi.me),
      meta: { topics: accountsApi.me.topics },
    });
    this.cleanUps.push(
      await keepOnDisk(queryClient, device.storage, accountKey(user.id, 'queries')),
      me.subscribe(({ data }) => {
        if (!data) return;
        this.user.set(data);
        // A browser's session is back once another of its tabs has signed in.
        this.isExpired.set(false);
      }),
      this.isExpired.subscribe((isExpired) => void saveExpiry(device, user.id, isExpired)),
      this.user.subscribe((latest) => latest && void saveUser(device, latest)),
      keepLiveSocket(device, { accountId: user.id, token }, (message) => this.hear(message)),
    );
    this.sendWaiting();
  }

  private hear(message: LiveMessage): void {
    if (message.type === 'ready') this.catchUp();
    if (message.type === 'changed') void followHint(this.queryClient, message);
    if (message.type === 'notification') {
      this.latestNotification.set(message.notification);
      void refresh(this.queryClient, ['notifications']);
    }
  }
}
