import { useLocalSearchParams } from 'expo-router';
import { ownRoute } from '@/shell/landing';
import type { Route } from '@/shell/route';

/** Where the person was going when they were asked to sign in or to set up. */
export const useNext = (): Route | undefined => ownRoute(useLocalSearchParams().next);
