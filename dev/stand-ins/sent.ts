import type { EmailMessage, MessageChannel } from '../../server/src/senders/message-sender';

/** What any fake sender was given. */
export interface Sent extends Partial<Omit<EmailMessage, 'channel'>> {
  channel: MessageChannel | 'push' | 'crm';
  to: string;
  text: string;
}

export type OnSent = (sent: Sent) => void;
