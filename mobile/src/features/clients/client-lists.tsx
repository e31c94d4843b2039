import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import type { EntryKind } from '@open-house/contract/history/history-entry';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { usePagedRead } from '@/api/queries';
import { FavoriteCard } from '@/features/favorites/favorite-card';
import { HistoryStep } from '@/features/history/history-step';
import { PagedList } from '@/ui/paged-list';
import { Empty } from '@/ui/states';
import { RequestShowingButton } from './request-showing-button';

const FILLS_IN = 'This fills in as they shop.';

interface ClientListProps {
  client: Client;
  children: ReactNode;
}

export function ClientFavorites({
  client: { id: buyerId, members },
  children,
}: ClientListProps): ReactElement {
  const owner = members.length > 1 ? members.find(({ id }) => id === buyerId) : undefined;
  return (
    <PagedList
      wide
      gap={6}
      query={usePagedRead(clientsApi.favorites, { buyerId })}
      renderItem={(favorite) => (
        <FavoriteCard favorite={favorite} owner={owner?.displayName}>
          <RequestShowingButton buyerId={buyerId} listing={favorite.listing} />
        </FavoriteCard>
      )}
      empty={<Empty icon={Heart} title="No favorites yet" hint={FILLS_IN} />}
    >
      {children}
    </PagedList>
  );
}

export function ClientTimeline({
  client: { id: buyerId },
  kind,
  children,
}: ClientListProps & { kind: EntryKind | null }): ReactElement {
  return (
    <PagedList
      gap={0}
      query={usePagedRead(clientsApi.timeline, { buyerId, kind })}
      renderItem={(entry, place) => {
        const isKeen = entry.kind === 'like' || entry.feedback?.interest === 'strong';
        return (
          <HistoryStep entry={entry} place={place} subject={entry.buyerName.replace(/\s.*/s, '')}>
            {isKeen && !entry.isHomeHidden && (
              <RequestShowingButton buyerId={buyerId} listing={entry.listing} />
            )}
          </HistoryStep>
        );
      }}
      empty={<Empty icon={Clock} title="Nothing yet" hint={FILLS_IN} />}
    >
      {children}
    </PagedList>
  );
}
