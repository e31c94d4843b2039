import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import Columns from 'lucide-react-native/icons/columns-2';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { usePagedRead } from '@/api/queries';
import { useHousemates } from '@/features/households/use-housemates';
import { SavedSearchList } from '@/features/saved-searches/saved-search-list';
import { PlanningChips, YourTours } from '@/features/tours/your-tours';
import { Button } from '@/ui/button';
import { ListScreen } from '@/ui/list-screen';
import { Segments } from '@/ui/segments';
import { Empty } from '@/ui/states';
import { FavoriteButton } from './favorite-button';
import { FavoriteCard } from './favorite-card';
import { FindHomesButton } from './find-homes-button';

function FavoriteList({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const favorites = usePagedRead(favoritesApi.list, {}, { keepOffline: true });
  const isShared = useHousemates().length > 0;
  const hasSeveral = favorites.data?.pages[0]?.items[1] !== undefined;
  return (
    <ListScreen
      title={title}
      wide
      gap={6}
      actions={
        hasSeveral && (
          <Button
            kind="quiet"
            compact
            icon={Columns}
            label="Compare"
            onPress={() => router.push('/compare')}
          />
        )
      }
      query={favorites}
      renderItem={(favorite) => (
        <FavoriteCard
          favorite={favorite}
          owner={isShared ? 'You' : undefined}
          corner={<FavoriteButton raised offersUndo listingId={favorite.listing.id} />}
        />
      )}
      empty={
        <Empty
          icon={Heart}
          title="No favorites yet"
          hint="Tap the heart on a home to keep it here and compare it with others."
          action={<FindHomesButton />}
        />
      }
    >
      {children}
      <PlanningChips />
      <YourTours />
    </ListScreen>
  );
}

export function SavedScreen(): ReactElement {
  const shown = useLocalSearchParams().show === 'searches' ? 'searches' : 'favorites';
  const List = shown === 'searches' ? SavedSearchList : FavoriteList;
  return (
    <List title="Saved">
      <Segments
        label="Show"
        options={{ favorites: 'Favorites', searches: 'Searches' }}
        value={shown}
        onChange={(show) => router.setParams({ show })}
      />
    </List>
  );
}
