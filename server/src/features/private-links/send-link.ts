import { setTimeout } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '@open-house/contract/core/client';
import { isEmail } from '@open-house/contract/core/email-or-phone';
import type { SignedIn } from '../../access/roles';
import { sendMessage } from '../../senders/send-message';
import type { Context } from '../../services';

/** The app must hear in time to offer its share sheet instead. */
const PATIENCE_MS = REQUEST_TIMEOUT_MS / 2;

/** Not a job, whose row would hold the token. False unless the service took it in time. */
export async function sendLink(
  context: Context & SignedIn,
  to: string,
  { subject, text }: { subject: string; text: string },
): Promise<boolean> {
  const fromName = context.caller.displayName;
  const sending = sendMessage(
    context,
    isEmail(to)
      ? { channel: 'email', to, fromName, subject: `${subject}, from ${fromName}`, text }
      : { channel: 'sms', to, text: `From ${fromName}: ${text}` },
  );
  const outcome = await Promise.race([sending, setTimeout(PATIENCE_MS, 'late', { ref: false })]);
  return outcome === 'accepted';
}
