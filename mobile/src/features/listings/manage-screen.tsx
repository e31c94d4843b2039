import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi, ZIP_NEEDED } from '@open-house/contract/listings/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { may } from '@open-house/contract/parties/parts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { refresh } from '@/api/query-cache';
import { useConnection } from '@/api/session';
import { useWrite } from '@/api/writes';
import { ListingEvents } from '@/features/events/listing-events';
import { FlyerRow } from '@/features/flyers/flyer-row';
import { ListingPeople } from '@/features/listing-people/listing-people';
import { TeamSwitch } from '@/features/teamwork/team-switch';
import { TeammatesListing } from '@/features/teamwork/teammates-listing';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { AtPropertyButton } from './at-property-button';
import { DeleteDraftButton } from './delete-draft-button';
import { HiddenNotice } from './hidden-notice';
import { ListedBy } from './listed-by';
import { ListingSummary } from './listing-summary';
import { SellingTools, VisitorTools } from './listing-tools';
import { OwnListing } from './own-listing';
import { ShareListingButton } from './share-listing-button';
import { StatusRow } from './status-control';

interface PartProps {
  listing: ListingDetail;
}

function useMainAction({ id: listingId, status, zip }: ListingDetail): ReactElement | null {
  const update = useWrite(listingsApi.update);

  async function publish(): Promise<void> {
    await update({ listingId, status: 'active' });
    toast.success('Your listing is live.');
  }

  if (isOnMarket(status))
    return (
      <Button
        icon={CalendarPlus}
        label="Schedule an event"
        onPress={() => router.push(`/listings/${listingId}/new-event`)}
      />
    );
  if (status !== 'draft') return null;
  return zip ? (
    <Button label="Publish listing" onPress={publish} />
  ) : (
    <Button label="Add the ZIP code" onPress={() => router.push(`/listings/${listingId}/edit`)} />
  );
}

function PinPrompt({ listing }: PartProps): ReactElement | null {
  const update = useWrite(listingsApi.update);
  if (listing.lat !== null || !isOnMarket(listing.status)) return null;
  return (
    <Notice
      icon={MapPin}
      title="Not on the map yet"
      text={'Visitors can check in by QR or code. Pin the home to let them tap "I\'m here" too.'}
      action={
        <AtPropertyButton onPin={(position) => update({ listingId: listing.id, ...position })} />
      }
    />
  );
}

function Manage({ title, listing }: PartProps & { title: string }): ReactElement {
  const { id: listingId } = listing;
  const isDraft = listing.status === 'draft';
  const { queryClient } = useConnection();
  return (
    <Screen
      wide
      title={title}
      actions={
        isDraft ? <DeleteDraftButton listing={listing} /> : <ShareListingButton listing={listing} />
      }
      footer={useMainAction(listing)}
      onRefresh={() => refresh(queryClient, listingDetailsApi.get.topics)}
    >
      <Panes>
        <Pane>
          <ListingSummary home={listing} />
          {isDraft && (
            <Notice
              title="Buyers can't see this draft"
              text={listing.zip ? 'Publish it when it is ready.' : ZIP_NEEDED.message}
            />
          )}
          {listing.listedBy && (
            <Notice
              title={`You host here for ${listing.listedBy.name}`}
              text="The home is credited to them, and stays out of search and your eCard."
            />
          )}
          <RowGroup>
            <StatusRow listing={listing} />
            <RouteRow
              icon={Pencil}
              title="Edit details and photos"
              route={`/listings/${listingId}/edit`}
            />
            <RouteRow icon={Eye} title="View as a buyer" route={`/listings/${listingId}`} />
            {isOnMarket(listing.status) && <FlyerRow listingId={listingId} />}
          </RowGroup>
          <HiddenNotice listing={listing} />
          <PinPrompt listing={listing} />
          <VisitorTools listing={listing} />
        </Pane>
        <Pane>
          {!listing.listedBy && <SellingTools listingId={listingId} />}
          {listing.listedBy ? (
            <ListedBy listing={listing} />
          ) : (
            <Section title="People">
              <ListingPeople listing={listing} />
            </Section>
          )}
          <TeamSwitch listing={listing} />
          <Section title="Events">
            <ListingEvents listingId={listingId} />
          </Section>
        </Pane>
      </Panes>
    </Screen>
  );
}

export function ManageScreen({ title }: { title: string }): ReactElement {
  return (
    <OwnListing title={title} rightFor={() => 'view'}>
      {(listing) =>
        may(listing.yourPart, 'manage') ? (
          <Manage title={title} listing={listing} />
        ) : (
          <TeammatesListing listing={listing} />
        )
      }
    </OwnListing>
  );
}
