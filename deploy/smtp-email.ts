import { createTransport } from 'nodemailer';
import type { CodeSender } from '../server/src/features/accounts/code-sender';

export function smtpEmail(url: string, from: string): CodeSender {
  const transport = createTransport(url);
  return {
    channels: ['email'],
    async send({ to, subject, text }) {
      // As a plain string, an address with a comma in it would be read as two.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      return { notice: 'We emailed you a code.' };
    },
  };
}
