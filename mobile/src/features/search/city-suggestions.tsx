import { searchApi } from '@open-house/contract/search/endpoints';
import { describePlace } from '@open-house/contract/search/filters';
import type { Place } from '@open-house/contract/search/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useRead } from '@/api/queries';
import { ListRow, RowGroup } from '@/ui/list-row';
import type { PlaceDraft } from './use-place-draft';

interface CitySuggestionsProps {
  draft: PlaceDraft;
  onChoose: (place: Place) => void;
}

export function CitySuggestions({
  draft: { place, text },
  onChoose,
}: CitySuggestionsProps): ReactElement | null {
  // "Ma" may be the start of Manchester as well as a state.
  const startingWith = place && !place.zip && (place.city ?? text?.trim());
  const cities = useRead(searchApi.cities, startingWith ? { startingWith } : null, {
    keepPrevious: true,
  }).data?.items;
  if (!startingWith || !cities?.length) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <RowGroup>
        {cities.map((city) => (
          <ListRow
            key={describePlace(city)}
            icon={MapPin}
            title={describePlace(city)}
            onPress={() => onChoose({ ...city, zip: null })}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
