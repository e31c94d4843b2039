import { links } from '@open-house/contract/core/links';
import { formatSpan } from '@open-house/contract/core/time';
import { listOf } from '@open-house/contract/core/words';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_TYPES, isOpen, type Event } from '@open-house/contract/events/event';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { formatAddress } from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useShare } from '@/ui/use-share';

const isPublic = ({ type, listing }: Event): boolean =>
  type === 'open_house' && listing.status !== 'draft';

/** Only the selling side may. A showing that a buyer asked for has its guest already. */
export function mayInviteTo(event: Event): boolean {
  const { viewerPart, requestId } = event;
  if (!isOpen(event)) return false;
  return isPublic(event) ? viewerPart !== 'guest' : viewerPart === 'agent' && !requestId;
}

export function InviteButtons({ event }: { event: Event }): ReactElement | null {
  const { id, type, listing, viewerPart } = event;
  const { serverUrl } = useDevice();
  const share = useShare();
  const issueLink = useWrite(eventsApi.invitationLink);
  const home = useRead(
    listingDetailsApi.get,
    isPublic(event) ? { listingId: listing.id } : null,
  ).data;
  if (!mayInviteTo(event)) return null;

  const openHouses = home?.events.filter(isPublic) ?? [];
  const hasSeveral = openHouses.length > 1;
  const times = (hasSeveral ? openHouses : [event]).map((each) =>
    formatSpan(each, listing.timeZone),
  );
  const path = hasSeveral ? links.openHouses(listing.id) : links.invitation(id);
  const words = `${EVENT_TYPES[type]} at ${formatAddress(listing)}: ${listOf(times)}.`;

  async function invitation(): Promise<string> {
    if (type === 'private') return `${words} ${(await issueLink({ eventId: id })).url}`;
    // A draft's open house has no page that would open for the person invited.
    return isPublic(event) ? `${words} ${serverUrl}${path}` : words;
  }

  return (
    <Row wrap gap={2}>
      {viewerPart === 'agent' && (
        <Button
          compact
          grow
          kind={event.status === 'live' ? 'secondary' : 'primary'}
          icon={MessageSquare}
          label="Invite by text"
          onPress={() => router.push(`/texting?eventId=${id}&template=invitation`)}
        />
      )}
      <Button
        kind="secondary"
        compact
        grow
        icon={Share}
        label="Share invitation"
        onPress={async () => share(await invitation())}
      />
    </Row>
  );
}
