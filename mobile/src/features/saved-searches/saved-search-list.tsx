import { formatDay } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { DIGEST_HOURS, type SavedSearch } from '@open-house/contract/saved-searches/saved-search';
import { describeFilters, describePlace, searchRoute } from '@open-house/contract/search/filters';
import { ANYWHERE } from '@open-house/contract/search/place';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { usePagedRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { FindHomesButton } from '@/features/favorites/find-homes-button';
import { useHousemates } from '@/features/households/use-housemates';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

function SavedSearchCard({ search }: { search: SavedSearch }): ReactElement {
  const confirm = useConfirm();
  const remove = useWrite(savedSearchesApi.remove);
  const { id: searchId, lastNotifiedAt } = search;
  const housemates = useHousemates();
  const savedBy = housemates.find(({ id }) => id === search.buyerId);

  async function askToDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this search?',
      message: `${housemates.length > 0 ? 'Your household will' : "You'll"} stop hearing of homes for ${describeFilters(search)}.`,
      action: 'Delete',
    });
    if (isConfirmed) await remove({ searchId });
  }

  return (
    <Card flush role="article" aria-label={describeFilters(search)}>
      <Row gap={0} style={{ paddingRight: space(2) }}>
        <Tappable
          role="link"
          onPress={() => router.navigate(searchRoute(search))}
          style={{ flex: 1, padding: space(4), paddingRight: 0 }}
        >
          <Row>
            <Avatar icon={Search} />
            <Column gap={0.5} grow>
              <Text bold>
                {describePlace(search) ||
                  (search.area || search.bounds ? 'On the map' : 'Anywhere')}
              </Text>
              <Text size="small">{describeFilters({ ...search, ...ANYWHERE })}</Text>
              <Text size="caption" color="muted">
                {dotted(
                  savedBy && `Saved by ${savedBy.displayName}`,
                  lastNotifiedAt
                    ? `Last match ${formatDay(lastNotifiedAt)}`
                    : 'Watching for new homes',
                )}
              </Text>
            </Column>
          </Row>
        </Tappable>
        <IconButton label="Delete search" icon={Trash} color="muted" onPress={askToDelete} />
      </Row>
    </Card>
  );
}

export function SavedSearchList(screen: { title: string; children: ReactNode }): ReactElement {
  const searches = usePagedRead(savedSearchesApi.list, {}, { keepOffline: true });
  return (
    <ListScreen
      {...screen}
      wide
      query={searches}
      renderItem={(search) => <SavedSearchCard search={search} />}
      empty={
        <Empty
          icon={Search}
          title="No saved searches"
          hint={`Save a search to hear of new homes and price changes, at most once every ${DIGEST_HOURS} hours.`}
          action={<FindHomesButton />}
        />
      }
    />
  );
}
