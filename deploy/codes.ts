import type { CodeSender } from '../server/src/features/accounts/code-sender';
import type { MessageSender } from '../server/src/senders/message-sender';

const NOTICES = { sms: 'We texted you a code.', email: 'We emailed you a code.' };

export function codesThrough(sender: MessageSender): CodeSender {
  return {
    channels: sender.channels,
    async send(message) {
      const answer = await sender.send(message);
      if (answer.outcome === 'accepted') return { notice: NOTICES[message.channel] };
      const code = answer.outcome === 'opted_out' ? answer.outcome : answer.reason;
      throw Object.assign(new Error('A code was refused.'), { code });
    },
  };
}
