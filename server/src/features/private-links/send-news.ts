import { isEmail } from '@open-house/contract/core/email-or-phone';
import { sendOrRetry } from '../../senders/send-message';
import type { Context } from '../../services';

/** A notice's words. Whoever sends it adds the reader's own link. */
export interface LinkNews {
  title: string;
  body: string;
}

/** A notice for someone with no account. It is for a job: it throws when a later try could succeed. */
export async function sendNews(
  context: Context,
  to: string,
  { title, body }: LinkNews,
  lastLine: string,
): Promise<void> {
  const text = `${title}\n${body}\n${lastLine}`;
  await sendOrRetry(
    context,
    isEmail(to) ? { channel: 'email', to, subject: title, text } : { channel: 'sms', to, text },
  );
}
