import type { Search } from '@open-house/contract/search/endpoints';
import {
  describeFilters,
  describePlace,
  filtersInForce,
  MAX_SEARCH_CHARACTERS,
} from '@open-house/contract/search/filters';
import { ANYWHERE } from '@open-house/contract/search/place';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { YourClosings } from '@/features/closings/your-closings';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { useShopper } from '@/features/favorites/use-shopper';
import { ListingCard } from '@/features/listings/listing-card';
import { LiveRsvpPrompt } from '@/features/rsvps/live-rsvp-prompt';
import { SaveSearchButton } from '@/features/saved-searches/save-search-button';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedList } from '@/ui/paged-list';
import { contentWidth, GUTTER, ScreenFrame } from '@/ui/screen';
import { SearchBox } from '@/ui/search-box';
import { Empty } from '@/ui/states';
import { space, useIsDesk } from '@/ui/theme';
import { FilterBar } from './filter-bar';
import { NO_FILTERS } from './filter-sheet';
import { ListAndMap, ROOM_FOR_MAP_BUTTON } from './list-and-map';
import { SortButton } from './sort-button';
import { Suggestions } from './suggestions';
import { usePlaceDraft } from './use-place-draft';
import { useSearch } from './use-search';

const OFF_THE_MAP = { bounds: null, area: null };

export function SearchScreen(): ReactElement {
  const { search, change, results, problem, standIn } = useSearch();
  const draft = usePlaceDraft();
  const { isAgent, isBuyer, signIn } = useShopper();
  const isDesk = useIsDesk();
  const { sort, ...narrowing } = search;
  const isNarrowed = Object.values(narrowing).some(Boolean);
  // A newly named place may lie anywhere. An emptied box leaves the map where it is.
  const goingTo = (place?: Search): Search => ({
    ...place,
    ...(place && describePlace(place) ? OFF_THE_MAP : {}),
  });
  const onScreen = { ...search, ...goingTo(draft.place) };
  const text = draft.text ?? describePlace(search);
  // Half a name and Enter finds nothing, so the suggestions stay.
  const wasTried =
    draft.text === undefined &&
    filtersInForce(search).length === 0 &&
    results.data?.pages[0]?.items.length === 0;

  // A place that was typed counts with the next change of any filter, submitted or not.
  function apply(changes: Search, place = draft.place): void {
    draft.settle(place);
    change({ ...changes, ...goingTo(place) });
  }
  const showAll = (): void =>
    apply({ ...NO_FILTERS, ...OFF_THE_MAP, openThisWeekend: null }, ANYWHERE);

  const saveButton = !isAgent && <SaveSearchButton filters={onScreen} />;
  const sortAndSave = (
    <Row wrap gap={0} justify="space-between" style={isDesk ? styles.beside : styles.above}>
      <SortButton sort={sort ?? 'newest'} onChange={(chosen) => apply({ sort: chosen })} />
      {saveButton}
    </Row>
  );

  return (
    <ScreenFrame
      wide
      title="Find a home"
      actions={
        !isAgent &&
        !isBuyer && <Button kind="quiet" compact label="Sign in" onPress={() => signIn()} />
      }
      heading={
        <SearchBox
          label="Place or address"
          placeholder={
            isDesk ? 'Towns, neighborhoods, ZIPs, an address or an MLS number' : 'Place or address'
          }
          maxLength={MAX_SEARCH_CHARACTERS}
          value={text}
          isInvalid={Boolean(draft.error)}
          onChangeText={draft.setText}
          onSubmit={() => apply({})}
          onClear={() => apply({}, ANYWHERE)}
        />
      }
    >
      <Column gap={2} style={[contentWidth(true), styles.pinned]}>
        {draft.error && <Notice tone="danger" text={draft.error} />}
        {(draft.text !== undefined || wasTried) && (
          <Suggestions typed={text} wasTried={wasTried} onChoose={(place) => apply({}, place)} />
        )}
        <Row gap={6}>
          <Column grow>
            <FilterBar search={onScreen} onChange={apply} />
          </Column>
          {isDesk && sortAndSave}
        </Row>
      </Column>
      <Divider />
      <ListAndMap search={narrowing} onChange={change} saveButton={saveButton}>
        <PagedList
          // A new search starts at the top.
          key={JSON.stringify(search)}
          wide
          query={results}
          gap={6}
          roomBelow={ROOM_FOR_MAP_BUTTON}
          renderItem={(home) => (
            <ListingCard home={home} corner={<FavoriteButton raised listingId={home.id} />} />
          )}
          empty={
            <Empty
              icon={SearchX}
              title="No homes match; widen your filters."
              hint={isAgent ? undefined : "Or save this search, and we'll tell you when one does."}
              action={
                isNarrowed && <Button kind="secondary" label="Show all homes" onPress={showAll} />
              }
            />
          }
        >
          <LiveRsvpPrompt />
          <YourClosings />
          {problem && (
            <Notice tone="warning" title="This link's filters weren't used" text={problem} />
          )}
          {standIn && (
            <Notice
              tone="warning"
              icon={CloudOff}
              title="A new search needs a connection"
              text={`These are the results of your last one: ${describeFilters(standIn)}.`}
            />
          )}
          {!isDesk && sortAndSave}
        </PagedList>
      </ListAndMap>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  pinned: {
    flexShrink: 1,
    paddingHorizontal: GUTTER,
    paddingVertical: space(2),
    paddingTop: space(1),
  },
  above: { margin: -space(3), marginTop: -space(2) },
  beside: { marginRight: -space(3) },
});
