import { useQuery } from '@tanstack/react-query';
import { useDevice } from '@/device/device';
import { finishingSignOut } from './unfinished';

/** Keeps trying to tell the server of a sign-out, on whichever screen is open. */
export function SignOutFinisher(): null {
  useQuery(finishingSignOut(useDevice()));
  return null;
}
