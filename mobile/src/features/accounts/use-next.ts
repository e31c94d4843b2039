import { useRoute } from 'expo-router';
import { ownRoute } from '@/shell/landing';
import type { Route } from '@/shell/route';

/** Where the person was going when they were asked to sign in or to set up. */
export function useNext(): Route | undefined {
  // `useLocalSearchParams` decodes twice, which cuts an address that is nested in another.
  const params: { next?: unknown } = useRoute().params ?? {};
  return ownRoute(params.next);
}
