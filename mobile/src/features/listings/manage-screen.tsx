import { formatMoney } from '@open-house/contract/core/money';
import { listingsApi, ZIP_NEEDED } from '@open-house/contract/listings/endpoints';
import { formatAddress, formatFacts, isOnMarket } from '@open-house/contract/listings/listing';
import type { ListingDetail } from '@open-house/contract/listings/listing-detail';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Eye from 'lucide-react-native/icons/eye';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { refresh } from '@/api/query-cache';
import { useConnection } from '@/api/session';
import { useWrite } from '@/api/writes';
import { ListingEvents } from '@/features/events/listing-events';
import { Button } from '@/ui/button';
import { Column, Row, Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Photo } from '@/ui/photo';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { AtPropertyButton } from './at-property-button';
import { OwnListing } from './own-listing';
import { SellerCard } from './seller-card';
import { ShareListingButton } from './share-listing-button';
import { StatusRow } from './status-control';

function Manage({ listing }: { listing: ListingDetail }): ReactElement {
  const { id: listingId, status } = listing;
  const here = `/listings/${listingId}`;
  const update = useWrite(listingsApi.update);
  const { queryClient } = useConnection();

  const publish = listing.zip ? (
    <Button label="Publish listing" onPress={() => update({ listingId, status: 'active' })} />
  ) : (
    <Button label="Add the ZIP code" onPress={() => router.push(`${here}/edit`)} />
  );
  const schedule = isOnMarket(status) && (
    <Button
      icon={CalendarPlus}
      label="Schedule an event"
      onPress={() => router.push(`${here}/new-event`)}
    />
  );

  return (
    <Screen
      title={listing.address}
      actions={<ShareListingButton listing={listing} />}
      footer={status === 'draft' ? publish : schedule}
      onRefresh={() => refresh(queryClient, listingsApi.get.topics)}
    >
      <Row gap={4}>
        <Photo
          photoId={listing.coverPhotoId}
          style={{ width: space(30), height: space(22), borderRadius: radius.card }}
        />
        <Column gap={0} grow>
          <Text size="title">{formatMoney(listing.price)}</Text>
          <Text size="small">{formatFacts(listing)}</Text>
          <Text size="small" color="muted">
            {formatAddress(listing)}
          </Text>
        </Column>
      </Row>
      {status === 'draft' && (
        <Notice
          title="Buyers can't see this draft"
          text={listing.zip ? 'Publish it when it is ready.' : ZIP_NEEDED.message}
        />
      )}
      <RowGroup>
        <StatusRow listing={listing} />
        <RouteRow icon={Pencil} title="Edit details and photos" route={`${here}/edit`} />
        <RouteRow icon={Eye} title="View as a buyer" route={here} />
      </RowGroup>
      {listing.lat === null && (
        <Notice
          icon={MapPin}
          title="Not on the map yet"
          text={
            'Visitors can check in by QR or code. Pin the home to let them tap "I\'m here" too.'
          }
          action={<AtPropertyButton onPin={(position) => update({ listingId, ...position })} />}
        />
      )}
      <Section title="Seller">
        <SellerCard listing={listing} />
      </Section>
      <Section title="Tools">
        <RowGroup>
          <RouteRow icon={Users} title="Visitors and feedback" route={`${here}/activity`} />
          <RouteRow
            icon={FileChart}
            title="Seller report"
            route={`/report-builder?listingId=${listingId}`}
          />
          <RouteRow
            icon={MessageSquareText}
            title="Text visitors"
            route={`/texting?listingId=${listingId}`}
          />
          <RouteRow icon={CalendarOff} title="Blocked times" route={`${here}/blocked-times`} />
          <RouteRow
            icon={Megaphone}
            title="Offer alert"
            route={`/offer-alert?listingId=${listingId}`}
          />
          <RouteRow icon={FileCheck} title="Disclosures" route={`${here}/disclosures`} />
          <RouteRow icon={KeyRound} title="Closing" route={`${here}/closing`} />
        </RowGroup>
      </Section>
      <Section title="Events">
        <ListingEvents listingId={listingId} />
      </Section>
    </Screen>
  );
}

export function ManageScreen(): ReactElement {
  return <OwnListing title="Listing">{(listing) => <Manage listing={listing} />}</OwnListing>;
}
