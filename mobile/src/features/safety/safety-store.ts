import type { SafetyPlan } from '@open-house/contract/safety/plan';
import type { Connection } from '@/api/connection';
import { Observable } from '@/api/observable';
import type { Device } from '@/device/device';
import type { TrackingProblem } from '@/device/tracking';
import { Outbox, type Delivery } from '@/outbox/outbox';
import { safetyLineOf, sendSafetyWrite, type SafetyWrite } from './safety-writes';
import { loadSafety, NOTHING_STORED, saveSafety, type StoredSafety } from './stored-safety';

/** What this device knows of one account's safety, and the writes that it owes the server. */
export class SafetyStore {
  /** Undefined until storage has been read. */
  readonly stored = new Observable<StoredSafety | undefined>(undefined);
  readonly trackingProblem = new Observable<TrackingProblem | null>(null);
  readonly outbox: Outbox<SafetyWrite>;
  private readonly accountId: string;
  private readonly restoring: Promise<void>;
  private newestAsOf = '';
  private isStopped = false;

  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
  ) {
    this.accountId = connection.user.get()?.id ?? 'nobody';
    this.restoring = loadSafety(device.storage, this.accountId)
      .catch(() => NOTHING_STORED)
      .then((stored) => this.stored.set(stored));
    this.outbox = new Outbox<SafetyWrite>(device, safetyLineOf(this.accountId), (write) =>
      this.send(write),
    );
  }

  /** Gives the function that stops it. */
  start(): () => void {
    const { device, connection, outbox } = this;
    void outbox.flush();
    const cleanUps = [
      device.network.onChange((isConnected) => isConnected && void outbox.flush()),
      connection.isOffline.subscribe((isOffline) => isOffline || void outbox.flush()),
    ];
    return () => {
      this.isStopped = true;
      outbox.stop();
      for (const cleanUp of cleanUps) cleanUp();
    };
  }

  async change(changes: Partial<StoredSafety>): Promise<void> {
    await this.restoring;
    if (this.isStopped) return;
    const stored = { ...NOTHING_STORED, ...this.stored.get(), ...changes };
    this.stored.set(stored);
    // With a full disk, what is in memory still serves until the app closes.
    await saveSafety(this.device.storage, this.accountId, stored).catch(() => {});
  }

  /** On a weak signal replies overtake each other, and an older one would hide a new alert. */
  async keepPlan(plan: SafetyPlan): Promise<void> {
    if (plan.asOf < this.newestAsOf) return;
    this.newestAsOf = plan.asOf;
    await this.change({ plan });
  }

  /** It takes the place of any write that was refused. One that cannot be stored is still tried. */
  async submit(write: SafetyWrite): Promise<Delivery> {
    const { outbox } = this;
    try {
      for (const entry of outbox.entries.get()) if (entry.refusal) await outbox.dismiss(entry);
      return await outbox.submit(write, write.kind);
    } catch {
      await this.send(write);
      return 'sent';
    }
  }

  private async send(write: SafetyWrite): Promise<void> {
    const { connection, outbox } = this;
    await this.keepPlan(await sendSafetyWrite(connection.call, write, outbox.entries.get()));
  }
}
