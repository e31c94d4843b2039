import { searchApi } from '@open-house/contract/search/endpoints';
import { describePlace, type SearchFilters } from '@open-house/contract/search/filters';
import { ANYWHERE, type Place } from '@open-house/contract/search/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { FieldFrame } from '@/ui/form/field';
import { ListRow, RowGroup } from '@/ui/list-row';
import { SearchBox } from '@/ui/search-box';
import type { PlaceDraft } from './use-place-draft';

interface PlaceBoxProps {
  filters: SearchFilters;
  draft: PlaceDraft;
  /** With no place, searches for what the box holds. */
  onSearch: (place?: Place) => void;
}

export function PlaceBox({ filters, draft, onSearch }: PlaceBoxProps): ReactElement {
  const { place, error } = draft;
  // "Ma" may be the start of Manchester as well as a state.
  const startingWith = place && !place.zip && (place.city ?? draft.text?.trim());
  const cities = useRead(searchApi.cities, startingWith ? { startingWith } : null, {
    keepPrevious: true,
  });
  const suggestions = startingWith ? (cities.data?.items ?? []) : [];

  return (
    <FieldFrame error={error}>
      <SearchBox
        label="City or ZIP"
        placeholder="City or ZIP"
        maxLength={80}
        value={draft.text ?? describePlace(filters)}
        isInvalid={Boolean(error)}
        onChangeText={draft.setText}
        onSubmit={() => onSearch()}
        onClear={() => onSearch(ANYWHERE)}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((city) => (
            <ListRow
              key={describePlace(city)}
              icon={MapPin}
              title={describePlace(city)}
              onPress={() => onSearch({ ...city, zip: null })}
            />
          ))}
        </RowGroup>
      )}
    </FieldFrame>
  );
}
