import { useLocalSearchParams } from 'expo-router';
import { ownRoute } from '@/shell/landing';

/** Where the person was going when they were asked to sign in or to set up. */
export const useNext = (): string | undefined => ownRoute(useLocalSearchParams().next);
