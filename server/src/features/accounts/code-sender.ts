export interface CodeMessage {
  channel: 'sms' | 'email';
  /** An E.164 number or an email address. */
  to: string;
  code: string;
  subject: string;
  /** The whole message, with the code in it. */
  text: string;
}

export interface CodeSender {
  /** Resolves with a notice for the screen, such as "We texted you a code." */
  send(message: CodeMessage): Promise<{ notice: string }>;
}
