import type { OwnAlert } from '@open-house/contract/safety/alert';
import { currentEvent, type SafetyPlan } from '@open-house/contract/safety/plan';
import { isPointRelevant, type Point } from '@open-house/contract/safety/whereabouts';
import type { Connection } from '@/api/connection';
import { Observable } from '@/api/observable';
import type { Composer } from '@/device/composer';
import type { Device } from '@/device/device';
import { toast } from '@/ui/toast';
import { allClearText, panicText, type Sender } from './alert-texts';
import { planTime } from './plan-time';
import { lastKnownPoint } from './points';
import type { SafetyStore } from './safety-store';
import { draftAlert, type Raising } from './safety-writes';

export type TextOutcome = Awaited<ReturnType<Composer['open']>>;

/** An alert as this run of the app has handled it. */
export interface Firing {
  alert: OwnAlert;
  point: Point | null;
  /** Absent until the composer has been asked for. */
  text?: TextOutcome;
  isPanelOpen: boolean;
}

/** A random UUID has 122 bits, which no one can guess. */
export const newAlertToken = (device: Device): string => device.newId().replaceAll('-', '');

/** The panic button's doings. They are outside React, since the button is drawn in several places. */
export class Panic {
  readonly firing = new Observable<Firing | null>(null);
  readonly isKioskMode = new Observable(false);
  /** One for each open console and kiosk, with the one on top last. */
  readonly shownEvents = new Set<{ eventId: string }>();
  private openAlertId?: string;

  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly store: SafetyStore,
  ) {
    store.stored.subscribe((stored) => this.follow(stored?.plan?.alert?.id));
  }

  get sender(): Sender {
    const name = this.connection.user.get()?.displayName ?? '';
    return { name, serverUrl: this.device.serverUrl };
  }

  /** The composer comes first, and waits for neither the network nor storage. */
  async fire(plan: SafetyPlan): Promise<void> {
    const raising = await this.describe(plan);
    const alert = draftAlert(plan, raising, 'sending');
    const firing = { alert, point: raising.point, isPanelOpen: true };
    this.firing.set(firing);
    void this.text(firing, alert.recipients);
    void this.store.change({ firedAlertId: raising.id });
    await this.store
      .submit({ kind: 'raiseAlert', args: raising })
      .catch(() => this.amend(raising, { alert: draftAlert(plan, raising, 'failed') }));
  }

  async text({ alert, point }: Firing, recipients: OwnAlert['recipients']): Promise<void> {
    this.amend(alert, { text: 'opened' });
    const phones = recipients.map(({ phone }) => phone);
    const text = await this.device.composer.open(phones, panicText(this.sender, alert, point));
    this.amend(alert, { text });
  }

  showPanel(alert: OwnAlert, isPanelOpen: boolean): void {
    const known = this.firing.get();
    const earlier = known?.alert.id === alert.id ? known : { point: null };
    this.firing.set({ ...earlier, alert, isPanelOpen });
  }

  /** Those who may have had the text get the all-clear the same way. */
  async clear({ alert, text }: Firing): Promise<void> {
    this.firing.set(null);
    const phones = alert.recipients.map(({ phone }) => phone);
    if (alert.kind === 'panic' || text)
      void this.device.composer.open(phones, allClearText(this.sender));
    await this.saySafe({ alertId: alert.id });
  }

  async saySafe(about: { alertId: string } | { eventId: string }): Promise<void> {
    const args = { ...about, saidAt: new Date().toISOString() };
    if ((await this.store.submit({ kind: 'saySafe', args })) === 'sent')
      toast.success('alertId' in about ? 'The alert is over.' : 'Timer stopped for this event.');
  }

  /** Lets go of an alert that the server had open and no longer has, as when cleared elsewhere. */
  private follow(openAlertId: string | undefined): void {
    const wasShowing = this.firing.get()?.alert.id === this.openAlertId;
    if (wasShowing && openAlertId !== this.openAlertId) this.firing.set(null);
    this.openAlertId = openAlertId;
  }

  private async describe(plan: SafetyPlan): Promise<Raising & { point: Point | null }> {
    const firedAt = new Date().toISOString();
    const known = await lastKnownPoint(this.device.location);
    const clues = { point: known, shownEventId: [...this.shownEvents].at(-1)?.eventId ?? null };
    const event = currentEvent(plan.events, planTime(plan), clues);
    return {
      id: this.device.newId(),
      token: newAlertToken(this.device),
      firedAt,
      eventId: event?.id,
      point: known && isPointRelevant(known, firedAt, event?.start) ? known : null,
    };
  }

  private amend({ id }: { id: string }, changes: Partial<Firing>): void {
    const known = this.firing.get();
    if (known?.alert.id === id) this.firing.set({ ...known, ...changes });
  }
}
