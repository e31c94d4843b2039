import { clientsApi } from '@open-house/contract/clients/endpoints';
import { formatMoney } from '@open-house/contract/core/money';
import { countOf, dotted, listOf } from '@open-house/contract/core/words';
import { isOnMarket, type ListingCard } from '@open-house/contract/listings/listing';
import { searchApi } from '@open-house/contract/search/endpoints';
import { parsePlace } from '@open-house/contract/search/place';
import { toursApi } from '@open-house/contract/tours/endpoints';
import type { Tour } from '@open-house/contract/tours/tour';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePagedRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { HomeHeading } from '@/features/listings/home-heading';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { PagedItems } from '@/ui/paged-items';
import { LoadedScreen, Screen } from '@/ui/screen';
import { SearchBox } from '@/ui/search-box';
import { Text } from '@/ui/text';
import { AddressSheet } from './address-sheet';
import { useTour } from './use-tour';

function HomeChoice({ tour, home }: { tour: Tour; home: ListingCard }): ReactElement {
  const add = useWrite(toursApi.addListing);
  return (
    <HomeHeading
      home={home}
      detail={dotted(formatMoney(home.price), home.city)}
      trailing={
        tour.stops.some((stop) => stop.home.id === home.id) ? (
          <View accessible role="img" aria-label="Added">
            <Avatar icon={Check} />
          </View>
        ) : (
          <IconButton
            label={`Add ${home.address}`}
            icon={Plus}
            color="action"
            onPress={() => add({ tourId: tour.id, listingId: home.id })}
          />
        )
      }
    />
  );
}

function HomePicker({ title, tour }: { title: string; tour: Tour }): ReactElement {
  const { id: tourId, buyerId, stops } = tour;
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState('');
  const [isTypingAddress, setTypingAddress] = useState(false);
  const addAddress = useWrite(toursApi.addAddress);
  const saved = usePagedRead(clientsApi.favorites, buyerId ? { buyerId } : null);
  const regions = useAgentRegions();
  const found = usePagedRead(searchApi.listings, place ? parsePlace(place, regions) : null);
  const elsewhere = stops.flatMap(({ home }) => (home.id ? [] : home.address));
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={dotted('See the tour', stops.length > 0 && countOf(stops.length, 'home'))}
          onPress={() => router.dismissTo(`/tours/${tourId}`)}
        />
      }
    >
      <SearchBox
        label="City or ZIP"
        placeholder="Find homes by city or ZIP"
        value={typed}
        onChangeText={setTyped}
        onSubmit={() => setPlace(typed.trim())}
        onClear={() => setPlace('')}
      />
      <RowGroup>
        <ListRow
          icon={MapPin}
          title="Any other address"
          detail={
            elsewhere.length > 0
              ? `Added ${listOf(elsewhere)}`
              : "For a home that isn't listed here"
          }
          onPress={() => setTypingAddress(true)}
        />
      </RowGroup>
      {place !== '' && (
        <Section title={`In ${place}`}>
          <PagedItems
            query={found}
            renderItem={(home) => <HomeChoice tour={tour} home={home} />}
            empty={<Text color="muted">No homes are listed there. Add one by its address.</Text>}
          />
        </Section>
      )}
      {buyerId !== null && (
        <Section title="Their shortlist">
          <PagedItems
            query={saved}
            renderItem={({ listing }) =>
              isOnMarket(listing.status) && <HomeChoice tour={tour} home={listing} />
            }
            empty={<Text color="muted">Nothing to show here. Search for homes above.</Text>}
          />
        </Section>
      )}
      {isTypingAddress && (
        <AddressSheet
          title="Any other address"
          tour={tour}
          onSave={(address) => addAddress({ tourId, ...address })}
          onClose={() => setTypingAddress(false)}
        />
      )}
    </Screen>
  );
}

export function AddHomesScreen({ title }: { title: string }): ReactElement {
  return (
    <LoadedScreen title={title} query={useTour()}>
      {(tour) => <HomePicker title={title} tour={tour} />}
    </LoadedScreen>
  );
}
