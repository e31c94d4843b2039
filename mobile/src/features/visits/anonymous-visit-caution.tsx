import { visitsApi } from '@open-house/contract/visits/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { Notice } from '@/ui/notice';

/** For any form that gives a buyer's name to a home's selling side. */
export function AnonymousVisitCaution({ listingId }: { listingId: string }): ReactElement | null {
  const { buyerProfile } = useUser();
  const { data: meetings } = useRead(visitsApi.meetings, buyerProfile && { listingId });
  if (!meetings?.metHostAnonymously) return null;
  const clues = buyerProfile?.agent ? "Your agent's name, or what you write," : 'What you write';
  return (
    <Notice
      tone="warning"
      title="You visited this agent anonymously"
      text={`We never tie that visit to your name. ${clues} could still give you away.`}
    />
  );
}
