import twilio from 'twilio';
import type { MessageSender } from '../server/src/senders/message-sender';
import type { Senders } from '../server/src/services';
import { codesThrough } from './codes';
import { expoPushSender } from './expo-push';
import { smtpEmail } from './smtp-email';
import { REQUEST_TIMEOUT_MS } from './timeout';
import { twilioTexts } from './twilio-texts';

/** All of a service's settings, or nothing when none is set. Half of them is a mistake. */
function together<Name extends string>(
  env: NodeJS.ProcessEnv,
  ...names: Name[]
): Record<Name, string> | undefined {
  const missing = names.filter((name) => !env[name]);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0) throw new Error(`set ${missing.join(' and ')} too.`);
  return env as Record<Name, string>;
}

function messageSenderFor(env: NodeJS.ProcessEnv): MessageSender | undefined {
  const texts = together(env, 'TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM');
  const smtp = together(env, 'SMTP_URL', 'SMTP_FROM');
  if (!texts && !smtp) return undefined;
  const by = {
    sms:
      texts &&
      twilioTexts(
        twilio(texts.TWILIO_ACCOUNT_SID, texts.TWILIO_AUTH_TOKEN, { timeout: REQUEST_TIMEOUT_MS }),
        texts.TWILIO_FROM,
      ),
    email: smtp && smtpEmail(smtp.SMTP_URL, smtp.SMTP_FROM),
  };
  return {
    channels: (['sms', 'email'] as const).filter((channel) => by[channel]),
    send: (message) =>
      (message.channel === 'sms' ? by.sms?.(message) : by.email?.(message)) ??
      Promise.reject(new Error(`Nothing sends ${message.channel}.`)),
  };
}

export default function createSenders(env: NodeJS.ProcessEnv): Senders {
  const messageSender = messageSenderFor(env);
  return {
    messageSender,
    codeSender: messageSender && codesThrough(messageSender),
    pushSender: env.EXPO_ACCESS_TOKEN ? expoPushSender(env.EXPO_ACCESS_TOKEN) : undefined,
  };
}
