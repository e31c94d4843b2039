import type { Search } from '@open-house/contract/search/endpoints';
import { describeFilters } from '@open-house/contract/search/filters';
import { ANYWHERE } from '@open-house/contract/search/place';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { useShopper } from '@/features/favorites/use-shopper';
import { ListingCard } from '@/features/listings/listing-card';
import { LiveRsvpPrompt } from '@/features/rsvps/live-rsvp-prompt';
import { Button } from '@/ui/button';
import { ListScreen } from '@/ui/list-screen';
import { Notice } from '@/ui/notice';
import { Empty } from '@/ui/states';
import { FilterBar } from './filter-bar';
import { NO_FILTERS } from './filter-sheet';
import { PlaceBox } from './place-box';
import { usePlaceDraft } from './use-place-draft';
import { useSearch } from './use-search';

export function SearchScreen(): ReactElement {
  const { search, change, results, problem, standIn } = useSearch();
  const draft = usePlaceDraft();
  const { isAgent } = useShopper();

  // A place that was typed counts with the next change of any filter, submitted or not.
  function apply(changes: Search, place = draft.place): void {
    draft.settle(place);
    change({ ...changes, ...place });
  }
  const showAll = (): void => apply({ ...NO_FILTERS, openThisWeekend: null }, ANYWHERE);

  return (
    <ListScreen
      wide
      title="Find a home"
      query={results}
      gap={6}
      renderItem={(home) => (
        <ListingCard home={home} corner={<FavoriteButton listingId={home.id} />} />
      )}
      empty={
        <Empty
          icon={SearchX}
          title="No homes match; widen your filters."
          hint={isAgent ? undefined : "Or save this search, and we'll tell you when one does."}
          action={<Button kind="secondary" label="Show all homes" onPress={showAll} />}
        />
      }
    >
      <LiveRsvpPrompt />
      <PlaceBox filters={search} draft={draft} onSearch={(place) => apply({}, place)} />
      {problem && <Notice tone="warning" title="This link's filters weren't used" text={problem} />}
      {standIn && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title="A new search needs a connection"
          text={`These are the results of your last one: ${describeFilters(standIn)}.`}
        />
      )}
      <FilterBar search={{ ...search, ...draft.place }} onChange={apply} />
    </ListScreen>
  );
}
