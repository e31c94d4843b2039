import { useConnection, useObserved } from '@/api/session';

/** Says what a held-up write is waiting for. */
export function useWhenSent(): string {
  return useObserved(useConnection().isExpired)
    ? 'Your session has ended, so it goes out once you sign in again.'
    : "It goes out when there's a signal, if this app is open.";
}
