import { doorApi } from '@open-house/contract/door/endpoints';
import { isOpen, type Event } from '@open-house/contract/events/event';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useDownload } from '@/api/writes';
import { FlyerRow } from '@/features/flyers/flyer-row';
import { StandingSwitch } from '@/features/standing-codes/standing-switch';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { DoorSettings } from './door-settings';

/** For whoever keeps an open house's door. */
export function GetReady({ event }: { event: Event }): ReactElement | null {
  const { id: eventId, type, viewerPart, keepsLeads } = event;
  const printSign = useDownload(doorApi.sign);
  if (type !== 'open_house' || !isOpen(event) || !['agent', 'host'].includes(viewerPart))
    return null;
  return (
    <Section title="Get ready">
      <StandingSwitch event={event} />
      <RowGroup>
        <ListRow
          icon={Printer}
          title="Print the door sign"
          onPress={() => printSign({ eventId })}
        />
        {keepsLeads && <FlyerRow listingId={event.listingId} />}
      </RowGroup>
      {keepsLeads && <DoorSettings />}
    </Section>
  );
}
