import { createTransport } from 'nodemailer';
import type { EmailMessage, MessageAnswer } from '../server/src/senders/message-sender';
import { REQUEST_TIMEOUT_MS } from './timeout';

// As a plain string, an address with a comma in it would be read as two.
const mailbox = (address: string): { name: string; address: string } => ({ name: '', address });

export function smtpEmail(
  url: string,
  from: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): (message: EmailMessage) => Promise<MessageAnswer> {
  const timed = new URL(url);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    if (!timed.searchParams.has(name)) timed.searchParams.set(name, String(timeoutMs));
  const transport = createTransport(timed.href);
  const [, fromAddress = from] = /<(.+)>/.exec(from) ?? [];

  return async ({ to, fromName, replyTo, subject, text, html, headers }) => {
    try {
      await transport.sendMail({
        from: fromName ? { name: fromName, address: fromAddress } : from,
        to: mailbox(to),
        replyTo: replyTo && mailbox(replyTo),
        subject,
        text,
        html,
        headers,
      });
      return { outcome: 'accepted' };
    } catch (error) {
      const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
      // A refusal of the password or the sender is the operator's to mend, and says nothing of this email.
      if (responseCode < 500 || (command !== 'RCPT TO' && command !== 'DATA')) throw error;
      return { outcome: 'refused', reason: `SMTP ${responseCode}` };
    }
  };
}
