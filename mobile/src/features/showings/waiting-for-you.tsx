import { dotted } from '@open-house/contract/core/words';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { visitorOf } from '@open-house/contract/showings/showing-request';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';

const INBOX = '/agent/requests';
const MOST_OF_EACH = 3;

/** The top of the agent's inbox, for their Today screen. Draws nothing when nobody waits. */
export function WaitingForYou(): ReactElement | null {
  const waiting = useRead(showingsApi.inbox, {}).data?.items ?? [];
  const requests = waiting.filter(({ sellersUntil }) => !sellersUntil);
  const proposals = useRead(proposalsApi.inbox, {}).data?.items ?? [];
  if (requests.length + proposals.length === 0) return null;
  return (
    <Section
      title="Waiting for you"
      action={
        <Button kind="quiet" compact label="All requests" onPress={() => router.navigate(INBOX)} />
      }
    >
      <RowGroup>
        {requests.slice(0, MOST_OF_EACH).map(({ id, listing, ...request }) => (
          <ListRow
            key={id}
            leading={<Avatar name={visitorOf(request)} />}
            title={visitorOf(request)}
            detail={dotted('Showing request', listing.address)}
            onPress={() => router.push(`/showing-requests/${id}`)}
          />
        ))}
        {proposals.slice(0, MOST_OF_EACH).map(({ id, sellerName, listing }) => (
          <ListRow
            key={id}
            leading={<Avatar name={sellerName} tone="neutral" />}
            title={sellerName}
            detail={dotted('Open house proposal', listing.address)}
            onPress={() => router.navigate(INBOX)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
