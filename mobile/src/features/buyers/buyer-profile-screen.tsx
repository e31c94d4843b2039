import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useNext } from '@/features/accounts/use-next';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AnswersForm } from './answers-form';
import { BuyerSetup } from './buyer-setup';

export function BuyerProfileScreen(): ReactElement {
  const { role, buyerProfile } = useUser();
  // A seller who starts buying has no profile yet. Setup's first step makes one, and must go on.
  const [isFirstTime] = useState(buyerProfile === null);
  const next = useNext();
  const { goBack, replace } = useScreenRouter();
  const leave = next ? () => replace(next) : goBack;
  if (role === 'agent') return <Redirect href="/" />;
  return isFirstTime ? <BuyerSetup onDone={leave} /> : <AnswersForm onSaved={leave} />;
}
