import type { Twilio } from 'twilio';
import type { CodeSender } from '../server/src/features/accounts/code-sender';

export function twilioTexts(twilio: Twilio, from: string): CodeSender {
  return {
    channels: ['sms'],
    async send({ to, text }) {
      await twilio.messages.create({ from, to, body: text });
      return { notice: 'We texted you a code.' };
    },
  };
}
