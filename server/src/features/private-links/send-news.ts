import { sendMessage } from '../../senders/send-message';
import type { Context } from '../../services';

export interface LinkNews {
  title: string;
  body: string;
}

/** A notice for someone with no account. It is for a job: it throws when a later try could succeed. */
export async function sendNews(
  context: Context,
  to: string,
  { title, body }: LinkNews,
  url: string,
): Promise<void> {
  const text = `${title}\n${body}\n${url}`;
  const outcome = await sendMessage(
    context,
    to.includes('@')
      ? { channel: 'email', to, subject: title, text }
      : { channel: 'sms', to, text },
  );
  if (outcome === 'try_again') throw new Error('A notice by link was not sent.');
}
