import type { Call } from '@open-house/contract/core/client';
import { HOUR } from '@open-house/contract/core/time';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession, useUserIfAny } from '@/api/session';
import { useDevice } from '@/device/device';
import type { Push, PushPermission } from '@/device/push';

export function usePushPermission(): { permission?: PushPermission; ask: () => Promise<void> } {
  const { push } = useDevice();
  // As a query it is read again on return from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.permission(),
  });
  async function ask(): Promise<void> {
    await push.askPermission();
    await refetch();
  }
  return { permission, ask };
}

async function register(push: Push, call: Call): Promise<void> {
  if ('token' in push)
    return call(notificationsApi.registerPushToken, { token: await push.token() });
  const { publicKey } = await call(notificationsApi.webPushKey);
  return call(notificationsApi.registerWebPush, await push.subscribe(publicKey));
}

/** Keeps this device's token with the account that is signed in, and with no other. */
export function usePushRegistration(): void {
  const { push } = useDevice();
  const { connection, hasSwitched } = useSession();
  const { permission } = usePushPermission();
  const isSignedIn = useUserIfAny() !== null;

  // As a query it is tried again when the signal or the app comes back.
  useQuery({
    queryKey: ['push-token'],
    enabled: isSignedIn && permission === 'granted',
    staleTime: HOUR,
    queryFn: () => register(push, connection.call).then(() => null),
  });

  // The server drops the token with the session, but does not hear of a sign-out with no signal.
  useEffect(() => {
    if (hasSwitched && !isSignedIn) void push.forget();
  }, [hasSwitched, isSignedIn, push]);
}
