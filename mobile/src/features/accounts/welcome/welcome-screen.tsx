import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { invitationAt } from '@/shell/invitation-routes';
import { withNext } from '@/shell/landing';
import { useSendsCodes } from '../codes/use-sends-codes';
import { useNext } from '../use-next';
import { Welcome, type WayIn } from './welcome';

export function WelcomeScreen(): ReactElement {
  const next = useNext();
  // Asked early, so that the next screen opens with its phone button already in place.
  useSendsCodes('sms');

  function goTo(route: WayIn): void {
    if (route !== '/search') router.push(withNext(route, next));
    else if (next && router.canGoBack()) router.back();
    else router.push(route);
  }

  return (
    <Welcome
      invitedTo={invitationAt(next)?.purpose}
      wayTo={(route) => ({ onPress: () => goTo(route) })}
    />
  );
}
