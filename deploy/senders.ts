import twilio from 'twilio';
import type { CodeSender } from '../server/src/features/accounts/code-sender';
import type { Senders } from '../server/src/services';
import { expoPushSender } from './expo-push';
import { smtpEmail } from './smtp-email';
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

function byChannel(senders: CodeSender[]): CodeSender {
  return {
    channels: senders.flatMap(({ channels }) => channels),
    send: (message) =>
      senders.find(({ channels }) => channels.includes(message.channel))?.send(message) ??
      Promise.reject(new Error(`Nothing sends ${message.channel}.`)),
  };
}

export default function createSenders(env: NodeJS.ProcessEnv): Senders {
  const texts = together(env, 'TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM');
  const email = together(env, 'SMTP_URL', 'SMTP_FROM');
  const codeSenders = [
    texts &&
      twilioTexts(twilio(texts.TWILIO_ACCOUNT_SID, texts.TWILIO_AUTH_TOKEN), texts.TWILIO_FROM),
    email && smtpEmail(email.SMTP_URL, email.SMTP_FROM),
  ].filter((sender) => sender !== undefined);
  return {
    codeSender: codeSenders.length > 0 ? byChannel(codeSenders) : undefined,
    pushSender: env.EXPO_ACCESS_TOKEN ? expoPushSender(env.EXPO_ACCESS_TOKEN) : undefined,
  };
}
