import type { Output } from '@open-house/contract/core/endpoint';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { isVerified } from '@/features/agents/agent-status';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { RequestCard } from './request-card';

const MOST_SHOWN = 3;

export const useYourShowings = (): Output<typeof showingsApi.mine>['items'] =>
  useRead(showingsApi.mine, isVerified(useUser()) ? {} : null, { keepOffline: true }).data?.items ??
  [];

/** A buyer's agent's next showings, for their Today screen. Draws nothing when there are none. */
export function YourShowings(): ReactElement | null {
  const requests = useYourShowings();
  if (requests.length === 0) return null;
  return (
    <Section
      title="Your showings"
      action={
        <Button
          kind="quiet"
          compact
          label="All showings"
          onPress={() => router.push('/showings')}
        />
      }
    >
      {requests.slice(0, MOST_SHOWN).map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Section>
  );
}
