import type {
  Push,
  PushOutcome,
  PushSender,
} from '../../server/src/features/notifications/push-sender';

/** Keeps each push in place of sending it. An open app still gets it over its live connection. */
export class FakePushSender implements PushSender {
  readonly attempts: (Push & { outcome: PushOutcome })[] = [];
  outcomeOf: (push: Push) => PushOutcome = () => 'accepted';

  send(pushes: Push[]): Promise<PushOutcome[]> {
    const attempts = pushes.map((push) => ({ ...push, outcome: this.outcomeOf(push) }));
    this.attempts.push(...attempts);
    return Promise.resolve(attempts.map(({ outcome }) => outcome));
  }
}
