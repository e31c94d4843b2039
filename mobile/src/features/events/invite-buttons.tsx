import { links } from '@open-house/contract/core/links';
import { formatSpan } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { EVENT_TYPES, isOpen, type Event } from '@open-house/contract/events/event';
import { formatAddress } from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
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
  if (!mayInviteTo(event)) return null;

  const words = `${EVENT_TYPES[type]} at ${formatAddress(listing)}: ${formatSpan(event, listing.timeZone)}.`;

  async function invitation(): Promise<string> {
    if (type === 'private') return `${words} ${(await issueLink({ eventId: id })).url}`;
    // A draft's open house has no page that would open for the person invited.
    return isPublic(event) ? `${words} ${serverUrl}${links.invitation(id)}` : words;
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
