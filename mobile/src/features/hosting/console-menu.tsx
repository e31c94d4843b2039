import { doorApi } from '@open-house/contract/door/endpoints';
import { isOpen, type Event } from '@open-house/contract/events/event';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { router } from 'expo-router';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useDownload } from '@/api/writes';
import { FlyerRow } from '@/features/flyers/flyer-row';
import { StandingSwitch } from '@/features/standing-codes/standing-switch';
import type { Route } from '@/shell/route';
import { IconButton } from '@/ui/button';
import type { IconType } from '@/ui/icon';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import type { Action } from '@/ui/use-action';

const TITLE = 'Event tools';

export function ConsoleMenu({ event }: { event: Event }): ReactElement {
  const { id: eventId, listingId } = event;
  const [isShown, setShown] = useState(false);
  const downloadSign = useDownload(doorApi.sign);
  const downloadAttendees = useDownload(hostingApi.exportAttendees);
  const isComing = isOpen(event);
  const isPublic = event.type === 'open_house' && event.listing.status !== 'draft';
  const isListingAgent = event.viewerPart === 'agent';

  const row = (icon: IconType, title: string, action: Action): ReactElement => (
    <ListRow
      icon={icon}
      title={title}
      onPress={async () => {
        await action();
        setShown(false);
      }}
    />
  );
  const link = (icon: IconType, title: string, route: Route): ReactElement =>
    row(icon, title, () => router.push(route));

  return (
    <>
      <IconButton label={TITLE} icon={Ellipsis} onPress={() => setShown(true)} />
      {isShown && (
        <Sheet title={TITLE} onClose={() => setShown(false)}>
          <StandingSwitch event={event} />
          <RowGroup>
            {isComing && row(Printer, 'Print the door sign', () => downloadSign({ eventId }))}
            {isComing && event.keepsLeads && <FlyerRow listingId={listingId} />}
            {isComing &&
              event.keepsLeads &&
              link(ListChecks, 'Sign-in questions', '/sign-in-questions')}
            {isComing && isPublic && link(Share, 'Invite people', `/events/${eventId}`)}
            {event.keepsLeads &&
              event.status !== 'scheduled' &&
              link(MessageSquare, 'Text visitors', `/texting?eventId=${eventId}`)}
            {isListingAgent &&
              !isComing &&
              link(ChartColumn, 'Build a report', `/report-builder?listingId=${listingId}`)}
            {row(FileSpreadsheet, 'Export attendees (CSV)', () => downloadAttendees({ eventId }))}
            {isListingAgent &&
              isComing &&
              link(KeyRound, 'Change the host', `/events/${eventId}/hand-over`)}
            {(event.mayChange ? isComing : event.status === 'live') &&
              link(
                CalendarCog,
                event.mayChange ? 'Move, end or cancel' : 'End the event',
                `/events/${eventId}/edit`,
              )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
