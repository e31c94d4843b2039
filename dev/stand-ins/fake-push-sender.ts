import type {
  Push,
  PushOutcome,
  PushSender,
} from '../../server/src/features/notifications/push-sender';
import type { OnSent } from './sent';

/** Keeps each push in place of sending it. An open app still gets it over its live connection. */
export class FakePushSender implements PushSender {
  readonly attempts: (Push & { outcome: PushOutcome })[] = [];
  outcomeOf: (push: Push) => PushOutcome = () => 'accepted';

  constructor(private readonly onSent?: OnSent) {}

  send(pushes: Push[]): Promise<PushOutcome[]> {
    const attempts = pushes.map((push) => ({ ...push, outcome: this.outcomeOf(push) }));
    this.attempts.push(...attempts);
    for (const { deviceToken: to, notification } of pushes)
      this.onSent?.({ channel: 'push', to, subject: notification.title, text: notification.body });
    return Promise.resolve(attempts.map(({ outcome }) => outcome));
  }
}
