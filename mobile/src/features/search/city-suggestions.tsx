import { searchApi } from '@open-house/contract/search/endpoints';
import { describePlace } from '@open-house/contract/search/filters';
import type { Place } from '@open-house/contract/search/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useRead } from '@/api/queries';
import { ListRow, RowGroup } from '@/ui/list-row';

interface CitySuggestionsProps {
  startingWith: string;
  /** The place that was searched in vain, which is no use to suggest. */
  tried?: Partial<Place>;
  onChoose: (place: Place) => void;
}

export function CitySuggestions({
  startingWith,
  tried,
  onChoose,
}: CitySuggestionsProps): ReactElement | null {
  const found =
    useRead(searchApi.cities, { startingWith }, { keepPrevious: true }).data?.items ?? [];
  const cities = found.filter(
    ({ city, state }) =>
      city.toLowerCase() !== tried?.city?.toLowerCase() || state !== (tried.state ?? state),
  );
  if (cities.length === 0) return null;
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
