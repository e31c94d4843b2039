import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { may } from '@open-house/contract/parties/parts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { ListingEvents } from '@/features/events/listing-events';
import { DeleteDraftButton } from '@/features/listings/delete-draft-button';
import { ListingSummary } from '@/features/listings/listing-summary';
import { ShareListingButton } from '@/features/listings/share-listing-button';
import { StatusBadge } from '@/features/listings/status-badge';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';

/** What someone can do with a listing that is theirs only through its team. */
export function TeammatesListing({ listing }: { listing: ListingDetail }): ReactElement {
  const { id, status, agent, yourPart, listedBy } = listing;
  const isDraft = status === 'draft';
  const mayPrepare = may(yourPart, 'prepare');
  return (
    <Screen
      wide
      title="Team listing"
      actions={
        isDraft ? (
          mayPrepare && <DeleteDraftButton listing={listing} />
        ) : (
          <ShareListingButton listing={listing} />
        )
      }
      footer={
        mayPrepare &&
        !hasLeftMarket(status) && (
          <Button
            icon={CalendarPlus}
            label="Schedule an event"
            onPress={() => router.push(`/listings/${id}/new-event`)}
          />
        )
      }
    >
      <Panes>
        <Pane>
          <ListingSummary home={listing} />
          <RowGroup>
            {agent && (
              <ListRow
                leading={<Avatar name={agent.name} photoId={agent.photoId} />}
                title={agent.name}
                detail={isDraft ? 'Publishes it when it is ready' : 'Listing agent'}
                trailing={<StatusBadge status={status} />}
              />
            )}
            {mayPrepare && isDraft && (
              <RouteRow
                icon={Pencil}
                title="Edit details and photos"
                route={`/listings/${id}/edit`}
              />
            )}
            <RouteRow icon={Eye} title="View as a buyer" route={`/listings/${id}`} />
            {mayPrepare && !listedBy && (
              <RouteRow icon={CalendarClock} title="Showings" route={`/listings/${id}/showings`} />
            )}
            {mayPrepare && !isDraft && !listedBy && (
              <RouteRow icon={KeyRound} title="Closing" route={`/listings/${id}/closing`} />
            )}
            {may(yourPart, 'host') && (
              <RouteRow
                icon={MessageSquareText}
                title="Text your leads"
                route={`/texting?listingId=${id}`}
              />
            )}
          </RowGroup>
        </Pane>
        <Pane>
          <Section title="Events">
            <ListingEvents listingId={id} />
          </Section>
        </Pane>
      </Panes>
    </Screen>
  );
}
