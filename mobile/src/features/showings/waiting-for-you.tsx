import { dotted } from '@open-house/contract/core/words';
import { visitorOf } from '@open-house/contract/showings/showing-request';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { useWaitingRequests } from './use-waiting-requests';

const INBOX = '/agent/requests';
const MOST_OF_EACH = 3;

/** The top of the agent's requests, for their Today screen. */
export function WaitingForYou({ showsEmpty }: { showsEmpty: boolean }): ReactElement | null {
  const { requests, proposals, isLoaded } = useWaitingRequests();
  const isEmpty = requests.length + proposals.length === 0;
  if (isEmpty && !(showsEmpty && isLoaded)) return null;
  return (
    <Section
      title="Waiting for you"
      action={
        <Button kind="quiet" compact label="All requests" onPress={() => router.navigate(INBOX)} />
      }
    >
      <RowGroup>
        {isEmpty && <ListRow icon={Check} title="No requests to answer" />}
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
