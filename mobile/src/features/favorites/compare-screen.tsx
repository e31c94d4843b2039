import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { votesDiffer } from '@open-house/contract/favorites/favorite';
import Columns from 'lucide-react-native/icons/columns-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { itemsOf, usePagedRead } from '@/api/queries';
import { useHousemates } from '@/features/households/use-housemates';
import { Button } from '@/ui/button';
import { contentWidth, GUTTER, LoadedScreen, Screen, ScreenFrame } from '@/ui/screen';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { space } from '@/ui/theme';
import { ComparisonTable } from './comparison-table';
import { FindHomesButton } from './find-homes-button';
import { REACTION_ICONS } from './reaction-badge';

const VIEWS = { all: 'All homes', differing: 'Where you differ' };

export function CompareScreen({ title }: { title: string }): ReactElement {
  const query = usePagedRead(favoritesApi.list, {}, { keepOffline: true });
  const isShared = useHousemates().length > 0;
  const [asideIds, setAsideIds] = useState<string[]>([]);
  const [view, setView] = useState<keyof typeof VIEWS>('all');
  const favorites = itemsOf(query.data);
  const shown = favorites
    .filter(({ id }) => !asideIds.includes(id))
    .filter((favorite) => !isShared || view === 'all' || votesDiffer(favorite));

  if (favorites.length < 2) {
    return (
      <LoadedScreen wide title={title} query={query}>
        {() => (
          <Screen wide title={title}>
            <Empty
              icon={Columns}
              title="Nothing to compare yet"
              hint="Favorite two or more homes to see them side by side."
              action={<FindHomesButton />}
            />
          </Screen>
        )}
      </LoadedScreen>
    );
  }
  return (
    <ScreenFrame
      wide
      title={title}
      actions={
        asideIds.length > 0 && (
          <Button kind="quiet" compact label="Show all" onPress={() => setAsideIds([])} />
        )
      }
      footer={
        query.hasNextPage && (
          <Button kind="quiet" label="Add older favorites" onPress={() => query.fetchNextPage()} />
        )
      }
    >
      {isShared && (
        <View
          style={[contentWidth(true), { paddingHorizontal: GUTTER, paddingVertical: space(2) }]}
        >
          <Segments label="Show" options={VIEWS} value={view} onChange={setView} />
        </View>
      )}
      {shown.length > 0 ? (
        <ComparisonTable
          label="Your favorites"
          homes={shown}
          onSetAside={({ id }) => setAsideIds([...asideIds, id])}
          onRefresh={() => query.refetch()}
        />
      ) : (
        <Empty
          icon={REACTION_ICONS.like}
          title="No disagreements"
          hint="A saved home shows here when one of you likes it and another dislikes it."
        />
      )}
    </ScreenFrame>
  );
}
