import type { FileContent } from '@open-house/contract/core/endpoint';
import { dayOf } from '@open-house/contract/core/time';
import { writeCsv } from '../../files/write-csv';
import type { Context } from '../../services';
import type { GuardedEvent } from '../events/access';
import { attendeesInBatches, type Viewer } from '../visits/attendees';
import { attendeeColumns } from './attendee-columns';

export async function exportAttendees(
  context: Context & { event: GuardedEvent; viewer: Viewer },
): Promise<FileContent> {
  const { event, viewer } = context;
  const attendees = await attendeesInBatches(
    context,
    { eventId: event.id },
    viewer,
    (some) => some,
  );
  return {
    name: `${event.address} attendees ${dayOf(event.start, event.timeZone)}.csv`,
    bytes: writeCsv(attendeeColumns(event), attendees),
  };
}
