import { CODE_CHANNELS, type CodeChannel } from '@open-house/contract/accounts/credentials';
import type { CodeMessage, CodeSender } from '../../server/src/features/accounts/code-sender';
import type { OnSent } from './sent';

/** Sends nothing: the code goes onto the screen. */
export class FakeCodeSender implements CodeSender {
  readonly sent: CodeMessage[] = [];
  channels: readonly CodeChannel[] = CODE_CHANNELS;

  constructor(private readonly onSent?: OnSent) {}

  send(message: CodeMessage): Promise<{ notice: string }> {
    this.sent.push(message);
    this.onSent?.(message);
    return Promise.resolve({ notice: `Development build: your code is ${message.code}.` });
  }
}
