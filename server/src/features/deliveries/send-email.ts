import { DAY } from '@open-house/contract/core/time';
import { isWithinLimit, type RateLimit } from '../../access/rate-limit';
import type { EmailMessage } from '../../senders/message-sender';
import { sendMessage, type MessageOutcome } from '../../senders/send-message';
import type { Context } from '../../services';
import type { Outcome } from './delivery-job';

/** An agent can type any address into a guest entry, so this bounds what one could send. */
const EMAILS: RateLimit = { name: 'agent-email', tries: 2_000, per: DAY };

const REFUSED: Outcome = { state: 'failed', reason: 'The mail server refused that address.' };

const OUTCOMES: Record<MessageOutcome, Outcome> = {
  accepted: { state: 'sent' },
  refused: REFUSED,
  opted_out: REFUSED,
  try_again: { state: 'waiting', reason: 'The mail server could not take it.' },
};

/** Every try has the same Message-ID, by which a mailbox drops a copy. */
export async function sendEmail(
  context: Context,
  { id, agentId }: { id: string; agentId: string },
  email: Omit<EmailMessage, 'channel'>,
): Promise<Outcome> {
  if (!(await isWithinLimit(context, EMAILS, agentId)))
    return { state: 'waiting', reason: "You have reached the day's limit of emails." };
  const headers = {
    ...email.headers,
    'Message-ID': `<${id}@${new URL(context.publicUrl).hostname}>`,
  };
  return OUTCOMES[await sendMessage(context, { ...email, channel: 'email', headers })];
}
