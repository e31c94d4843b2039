import type { Senders } from '../services';

export const SENDER_DEADLINE_MS = 10_000;

function inTime(call: Promise<unknown>): Promise<unknown> {
  let timer: NodeJS.Timeout;
  const late = new Promise((_, reject) => {
    const giveUp = (): void =>
      reject(Object.assign(new Error('A sender did not answer in time.'), { code: 'ETIMEDOUT' }));
    timer = setTimeout(giveUp, SENDER_DEADLINE_MS);
  });
  return Promise.race([call, late]).finally(() => clearTimeout(timer));
}

function withDeadline<Sender extends object>(sender: Sender): Sender {
  return new Proxy(sender, {
    get(_, name) {
      const member: unknown = Reflect.get(sender, name);
      return typeof member === 'function'
        ? (...args: unknown[]) => inTime(member.apply(sender, args) as Promise<unknown>)
        : member;
    },
  });
}

/** Every call to a sender rejects once it is late, so that none can hold a request or a job. */
export function withDeadlines({ codeSender, pushSender, messageSender }: Senders): Senders {
  return {
    codeSender: codeSender && withDeadline(codeSender),
    pushSender: pushSender && withDeadline(pushSender),
    messageSender: messageSender && withDeadline(messageSender),
  } satisfies Record<keyof Senders, unknown>;
}
