import { useConnection, useObserved } from '@/api/session';
import type { OutboxEntry } from './outbox';

/** All that the person has written and the server does not have yet, in either line. */
export function useUnsent(): { entries: OutboxEntry<object>[]; isBehind: boolean } {
  const { outbox, messageOutbox } = useConnection();
  return {
    entries: [...useObserved(outbox.entries), ...useObserved(messageOutbox.entries)],
    isBehind: [useObserved(outbox.isBehind), useObserved(messageOutbox.isBehind)].includes(true),
  };
}
