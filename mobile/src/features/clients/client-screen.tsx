import { clientsApi, type Client } from '@open-house/contract/clients/endpoints';
import type { EntryKind } from '@open-house/contract/history/history-entry';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { FavoriteCard } from '@/features/favorites/favorite-card';
import { HistoryStep } from '@/features/history/history-step';
import { IconButton } from '@/ui/button';
import { ChipRail } from '@/ui/chip-rail';
import { useConfirm } from '@/ui/confirm';
import { Choices } from '@/ui/form/choice-field';
import { ListScreen } from '@/ui/list-screen';
import { LoadedScreen, type ScreenProps } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { describeClient } from './describe-client';
import { RequestShowingButton } from './request-showing-button';

const TITLE = 'Client';

const VIEWS = {
  timeline: 'Timeline',
  favorite: 'Favorites',
  feedback: 'Feedback',
  like: 'Likes',
  dislike: 'Dislikes',
  note: 'Notes',
};

const NOTHING_YET = <Empty icon={Clock} title="Nothing yet" hint="This fills in as they shop." />;

type ClientListProps = ScreenProps & { buyerId: string };

function ClientFavorites({ buyerId, ...screen }: ClientListProps): ReactElement {
  const favorites = usePagedRead(clientsApi.favorites, { buyerId });
  return (
    <ListScreen
      {...screen}
      wide
      gap={6}
      query={favorites}
      renderItem={(favorite) => (
        <FavoriteCard favorite={favorite}>
          <RequestShowingButton buyerId={buyerId} listing={favorite.listing} />
        </FavoriteCard>
      )}
      empty={NOTHING_YET}
    />
  );
}

function ClientTimeline({
  buyerId,
  kind,
  ...screen
}: ClientListProps & { kind: EntryKind | null }): ReactElement {
  const timeline = usePagedRead(clientsApi.timeline, { buyerId, kind });
  return (
    <ListScreen
      {...screen}
      gap={0}
      query={timeline}
      renderItem={(entry, place) => {
        const isKeen = entry.kind === 'like' || entry.feedback?.interest === 'strong';
        return (
          <HistoryStep entry={entry} place={place} subject={entry.buyerName.replace(/\s.*/s, '')}>
            {isKeen && <RequestShowingButton buyerId={buyerId} listing={entry.listing} />}
          </HistoryStep>
        );
      }}
      empty={NOTHING_YET}
    />
  );
}

function RemoveClientButton({ id, displayName }: Client): ReactElement {
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const remove = useWrite(clientsApi.remove);
  async function askToRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: "You'll stop seeing their activity, and they'll be told. Only they can link again.",
      action: 'Remove',
    });
    if (!isConfirmed) return;
    // Leaving first spares this screen from showing that its access has ended.
    goBack();
    await remove({ buyerId: id });
    toast.success(`${displayName} is no longer your client.`);
  }
  return <IconButton label="Remove client" icon={UserMinus} onPress={askToRemove} />;
}

function ClientViews({ client }: { client: Client }): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('timeline');
  const screen = {
    buyerId: client.id,
    title: client.displayName,
    actions: <RemoveClientButton {...client} />,
    children: (
      <>
        <Text size="small" color="muted">
          {describeClient(client)}
        </Text>
        <ChipRail>
          <Choices label="Show" options={VIEWS} value={view} onChange={setView} />
        </ChipRail>
      </>
    ),
  };
  if (view === 'favorite') return <ClientFavorites {...screen} />;
  return <ClientTimeline {...screen} kind={view === 'timeline' ? null : view} />;
}

export function ClientScreen(): ReactElement {
  const { buyerId } = useLocalSearchParams<{ buyerId: string }>();
  const query = useRead(clientsApi.get, { buyerId });
  return (
    <VerifiedOnly title={TITLE}>
      <LoadedScreen title={TITLE} query={query}>
        {(client) => <ClientViews client={client} />}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
