import type { CodeChannel } from '@open-house/contract/accounts/credentials';

export interface CodeMessage {
  channel: CodeChannel;
  /** An E.164 number or an email address. */
  to: string;
  code: string;
  subject: string;
  /** The whole message, with the code in it. */
  text: string;
}

export interface CodeSender {
  /** The app hides whatever needs a channel that is not here. */
  readonly channels: readonly CodeChannel[];
  /**
   * Resolves with a notice for the screen, such as "We texted you a code." For a number that
   * replied STOP, it rejects with an error whose `code` is `opted_out`.
   */
  send(message: CodeMessage): Promise<{ notice: string }>;
}
