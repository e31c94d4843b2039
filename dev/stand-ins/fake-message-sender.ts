import type {
  Message,
  MessageChannel,
  MessageAnswer,
  MessageSender,
} from '../../server/src/senders/message-sender';
import type { MessageOutcome } from '../../server/src/senders/send-message';
import type { OnSent } from './sent';

/** Keeps each email and text in place of sending it. */
export class FakeMessageSender implements MessageSender {
  /** Those that it accepted. */
  readonly sent: Message[] = [];
  channels: readonly MessageChannel[] = ['sms', 'email'];
  outcomeOf: (message: Message) => MessageOutcome = () => 'accepted';

  constructor(private readonly onSent?: OnSent) {}

  send(message: Message): Promise<MessageAnswer> {
    const outcome = this.outcomeOf(message);
    if (outcome === 'try_again') return Promise.reject(new Error('The service is down.'));
    if (outcome !== 'accepted') return Promise.resolve({ outcome, reason: outcome });
    this.sent.push(message);
    this.onSent?.(message);
    return Promise.resolve({ outcome });
  }

  sentTo(to: string): Message[] {
    return this.sent.filter((message) => message.to === to);
  }
}
