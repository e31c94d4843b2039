export interface TextMessage {
  channel: 'sms';
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface EmailMessage {
  channel: 'email';
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Shown beside the operator's own address. */
  fromName?: string;
  replyTo?: string;
  /** Such as List-Unsubscribe. */
  headers?: Record<string, string>;
}

export type Message = TextMessage | EmailMessage;
export type MessageChannel = Message['channel'];

/** A final answer. `reason` is the service's error code, for the log: it must name nobody. */
export type MessageAnswer =
  { outcome: 'accepted' } | { outcome: 'refused' | 'opted_out'; reason: string };

/** Sends every email and text but one-time codes. Features go through `sendMessage`. */
export interface MessageSender {
  /** The app hides whatever needs a channel that is not here. */
  readonly channels: readonly MessageChannel[];
  /** Rejects when a later try could succeed. */
  send(message: Message): Promise<MessageAnswer>;
}
