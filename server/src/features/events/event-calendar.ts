import type { FileContent } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { EVENT_CANCELLED, REMINDER_LEAD } from '@open-house/contract/events/event-rules';
import { formatAddress } from '@open-house/contract/listings/listing';
import { calendarFile } from '../../calendar/calendar-file';
import type { Context } from '../../services';
import { readEvent } from './read-events';

/** Calendars get shared, so the file holds only what anyone who may see the event sees. */
export async function eventCalendar(context: Context, eventId: string): Promise<FileContent> {
  const { type, start, end, cancelledAt, hostName, listing } = await readEvent(
    context,
    eventId,
    null,
  );
  if (cancelledAt) refuse(EVENT_CANCELLED);
  const title = `${EVENT_TYPES[type]} at ${listing.address}`;
  return calendarFile(context, title, [
    {
      id: eventId,
      title,
      start,
      end,
      location: formatAddress(listing),
      description: hostName ? `Hosted by ${hostName}` : undefined,
      url: `${context.publicUrl}/events/${eventId}`,
      remindBefore: REMINDER_LEAD,
    },
  ]);
}
