import type { User } from '@open-house/contract/accounts/user';
import { clientsApi } from '@open-house/contract/clients/endpoints';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { may } from '@open-house/contract/parties/parts';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { itemsOf, usePagedRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import { isVerified } from '@/features/agents/agent-status';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { openThread, ThreadButton } from './thread-button';

function ClientSheet({ homeId, onClose }: { homeId: string; onClose: () => void }): ReactElement {
  const query = usePagedRead(clientsApi.list, {}, { keepOffline: true });
  const clients = itemsOf(query.data);

  function choose(buyerId: string): void {
    onClose();
    openThread({ with: 'client', buyerId }, homeId);
  }

  return (
    <Sheet title="Send to client" onClose={onClose}>
      <Loaded query={query}>
        {() =>
          clients.length === 0 ? (
            <Text color="muted">No clients yet. Buyers link you with your agent code.</Text>
          ) : (
            <RowGroup>
              {clients.map(({ id, displayName }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={displayName} size={36} />}
                  title={displayName}
                  onPress={() => choose(id)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {query.hasNextPage && (
        <Button kind="quiet" label="Show more" onPress={() => query.fetchNextPage()} />
      )}
    </Sheet>
  );
}

function SendToClientButton({ homeId }: { homeId: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        compact
        grow
        icon={Send}
        label="Send to client"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ClientSheet homeId={homeId} onClose={() => setOpen(false)} />}
    </>
  );
}

function AgentsButtons({ listing, user }: { listing: ListingDetail; user: User }): ReactElement {
  const { id: listingId, yourPart, status, takesRequests, sellerId } = listing;
  return (
    <Row wrap gap={2}>
      {status !== 'draft' && <SendToClientButton homeId={listingId} />}
      {may(yourPart, 'manage') && sellerId !== null && (
        <ThreadButton grow label="Message sellers" opening={{ with: 'sellers', listingId }} />
      )}
      {!yourPart && takesRequests && (
        <ThreadButton
          grow
          label="Message its agent"
          opening={{ with: 'agents', listingId, agentId: user.id }}
        />
      )}
    </Row>
  );
}

/** The threads that this reader can start from a home's page. */
export function TalkAboutHome({ listing }: { listing: ListingDetail }): ReactElement | null {
  const user = useUserIfAny();
  const listingId = listing.id;
  if (user?.role === 'agent')
    return isVerified(user) ? <AgentsButtons listing={listing} user={user} /> : null;
  if (listing.yourPart === 'seller')
    return <ThreadButton label="Message my agent" opening={{ with: 'sellers', listingId }} />;
  if (!user?.buyerProfile?.agentId) return null;
  return <ThreadButton label="Ask my agent" opening={{ with: 'agent' }} homeId={listingId} />;
}
