import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import Columns from 'lucide-react-native/icons/columns-2';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { ComparisonTable } from './comparison-table';
import { FindHomesButton } from './find-homes-button';

export function CompareScreen(): ReactElement {
  const query = usePagedRead(favoritesApi.list, {}, { keepOffline: true });
  const [asideIds, setAsideIds] = useState<string[]>([]);
  return (
    <Screen
      title="Compare"
      wide
      onRefresh={() => query.refetch()}
      actions={
        asideIds.length > 0 && (
          <Button kind="quiet" compact label="Show all" onPress={() => setAsideIds([])} />
        )
      }
    >
      <Loaded query={query}>
        {({ pages }) => {
          const favorites = pages.flatMap(({ items }) => items);
          return favorites.length < 2 ? (
            <Empty
              icon={Columns}
              title="Nothing to compare yet"
              hint="Favorite two or more homes to see them side by side."
              action={<FindHomesButton />}
            />
          ) : (
            <ComparisonTable
              favorites={favorites.filter(({ id }) => !asideIds.includes(id))}
              onSetAside={({ id }) => setAsideIds([...asideIds, id])}
            />
          );
        }}
      </Loaded>
      {query.hasNextPage && (
        <Button kind="quiet" label="Add older favorites" onPress={() => query.fetchNextPage()} />
      )}
    </Screen>
  );
}
