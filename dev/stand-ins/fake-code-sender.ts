import { CODE_CHANNELS, type CodeChannel } from '@open-house/contract/accounts/credentials';
import type { CodeMessage, CodeSender } from '../../server/src/features/accounts/code-sender';

/** Sends nothing: the code goes to the log and onto the screen. */
export class FakeCodeSender implements CodeSender {
  readonly sent: CodeMessage[] = [];
  channels: readonly CodeChannel[] = CODE_CHANNELS;

  constructor(private readonly log?: (line: string) => void) {}

  send(message: CodeMessage): Promise<{ notice: string }> {
    this.sent.push(message);
    this.log?.(`Code for ${message.to}: ${message.code}`);
    return Promise.resolve({ notice: `Development build: your code is ${message.code}.` });
  }
}
