import { setTimeout } from 'node:timers/promises';
import type { Twilio } from 'twilio';
import type { MessageAnswer, TextMessage } from '../server/src/senders/message-sender';

const REPLIED_STOP = 21610;
const WAITING = ['accepted', 'queued', 'sending'];
const FAILED = ['failed', 'undelivered'];
/** A full queue, a handset that is off, a congested carrier, and a cause that Twilio does not know. */
const PASSING_FAILURES = [30001, 30003, 30017, 30008];
const LOOKS = 4;

const refusalFor = (code: number): MessageAnswer => ({
  outcome: code === REPLIED_STOP ? 'opted_out' : 'refused',
  reason: `Twilio ${code}`,
});

export function twilioTexts(
  twilio: Twilio,
  from: string,
  lookEveryMs = 500,
): (message: TextMessage) => Promise<MessageAnswer> {
  /** Twilio takes a text from an unregistered sender, and fails it a moment later. */
  async function failureOf(sid: string): Promise<number | undefined> {
    for (let look = 0; look < LOOKS; look++) {
      await setTimeout(lookEveryMs);
      const { status, errorCode } = await twilio.messages(sid).fetch();
      if (!WAITING.includes(status)) return FAILED.includes(status) ? errorCode : undefined;
    }
    return undefined;
  }

  return async ({ to, text }) => {
    let sid: string;
    try {
      ({ sid } = await twilio.messages.create({ from, to, body: text }));
    } catch (error) {
      const { status, code } = error as { status?: number; code: number };
      if (status === 400) return refusalFor(code);
      throw error;
    }
    // The text is on its way, so a look that fails or hangs must not have it sent again.
    const code = await Promise.race([
      failureOf(sid).catch(() => undefined),
      setTimeout(2 * LOOKS * lookEveryMs, undefined, { ref: false }),
    ]);
    if (code === undefined) return { outcome: 'accepted' };
    if (!PASSING_FAILURES.includes(code)) return refusalFor(code);
    throw Object.assign(new Error('Twilio could not deliver a text.'), { code });
  };
}
