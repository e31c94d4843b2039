import { formatPlace } from '@open-house/contract/listings/listing';
import { searchApi } from '@open-house/contract/search/endpoints';
import { describePlace } from '@open-house/contract/search/filters';
import { parsePlace, splitLastPlace, type Place } from '@open-house/contract/search/place';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useRead } from '@/api/queries';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { ListRow, RowGroup } from '@/ui/list-row';

const MOST_HOMES = 4;
const FEWEST_FOR_A_STREET = 4;
const AS_YOU_TYPE = { keepPrevious: true };

interface SuggestionsProps {
  typed: string;
  /** It was searched in vain, so the very same place is no use to suggest. */
  wasTried: boolean;
  onChoose: (place: Place) => void;
}

export function Suggestions({ typed, wasTried, onChoose }: SuggestionsProps): ReactElement | null {
  const regions = useAgentRegions();
  const asTyped = parsePlace(typed, regions);
  const [settled, startingWith] = splitLastPlace(typed, regions);
  const wantsPlaces = startingWith !== '' && !asTyped.address;
  const found = useRead(searchApi.cities, wantsPlaces ? { startingWith } : null, AS_YOU_TYPE).data;

  const mayBeStreet = found?.items.length === 0 && startingWith.length >= FEWEST_FOR_A_STREET;
  const address = asTyped.address ?? (mayBeStreet ? typed : null);
  const atAddress = useRead(searchApi.listings, address ? { address } : null, AS_YOU_TYPE).data;

  const homes = address ? (atAddress?.items.slice(0, MOST_HOMES) ?? []) : [];
  const isTried = ({ city, state }: { city: string; state: string }): boolean =>
    wasTried &&
    city.toLowerCase() === startingWith.toLowerCase() &&
    state === (asTyped.state ?? state);
  const places = wantsPlaces && found ? found.items.filter((place) => !isTried(place)) : [];
  if (places.length + homes.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <RowGroup>
        {places
          .map((place) => (/^\d+$/.test(place.city) ? place.city : describePlace(place)))
          .map((name) => (
            <ListRow
              key={name}
              icon={MapPin}
              title={name}
              detail={settled && `With ${settled}`}
              onPress={() => onChoose(parsePlace(`${settled}; ${name}`, regions))}
            />
          ))}
        {homes.map((home) => (
          <ListRow
            key={home.id}
            icon={House}
            title={home.address}
            detail={formatPlace(home)}
            onPress={() => router.push(`/listings/${home.id}`)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
