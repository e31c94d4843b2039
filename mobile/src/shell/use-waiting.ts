import { useUnreadMessages } from '@/features/messages/use-unread-messages';
import { useWaitingRequests } from '@/features/showings/use-waiting-requests';
import { countUpTo } from '@/ui/unread-button';
import type { Tab } from './tabs';

/** Requests are counted on their first page alone, so a large number would be too low. */
const MOST_SHOWN = 9;

interface Waiting {
  /** The tab's name for a screen reader. */
  name: string;
  /** For `UnreadCount`. */
  badge: { count: number; most: number };
}

/** Gives how many things wait for an answer on a tab. */
export function useWaiting(): (tab: Tab) => Waiting {
  const { requests, proposals } = useWaitingRequests();
  const counts: Record<string, number> = {
    requests: requests.length + proposals.length,
    messages: useUnreadMessages(),
  };
  return ({ route, label }) => {
    const count = counts[route] ?? 0;
    return {
      name: count > 0 ? `${label}, ${countUpTo(count, MOST_SHOWN)} waiting` : label,
      badge: { count, most: MOST_SHOWN },
    };
  };
}
