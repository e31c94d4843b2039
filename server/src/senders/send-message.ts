import type { Senders, Services } from '../services';
import type { Message, MessageAnswer, MessageChannel } from './message-sender';

/** Only `try_again` is worth a retry. `opted_out` is a number that replied STOP. */
export type MessageOutcome = MessageAnswer['outcome'] | 'try_again';

export function canSend({ messageSender }: Senders, channel: MessageChannel): boolean {
  return messageSender?.channels.includes(channel) ?? false;
}

/**
 * Never rejects, and logs what went wrong. It can take seconds, so call it from a job and outside
 * any transaction. A channel that this server lacks is `refused`.
 */
export async function sendMessage(
  { messageSender, log }: Services,
  message: Message,
): Promise<MessageOutcome> {
  const { channel } = message;
  if (!messageSender?.channels.includes(channel)) return 'refused';
  try {
    const answer = await messageSender.send(message);
    if (answer.outcome === 'refused')
      log.error({ channel, reason: answer.reason }, 'a message was refused');
    return answer.outcome;
  } catch (error) {
    // A provider's message can quote the recipient, so only its code is logged.
    log.error({ channel, reason: (error as { code?: unknown }).code }, 'a message was not sent');
    return 'try_again';
  }
}

/** For a job, which it fails when a later attempt could succeed. */
export async function sendOrRetry(services: Services, message: Message): Promise<void> {
  if ((await sendMessage(services, message)) === 'try_again')
    throw new Error('The message was not sent.');
}
