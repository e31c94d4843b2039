import { formatTime } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import { formatAddress } from '@open-house/contract/listings/listing';
import { timedStops, titleOf } from '@open-house/contract/tours/tour';
import { calendarSource, MOST_FROM_A_SOURCE, type SourcedEntry } from '../calendar/sources';
import { selectTours, summaryFor } from './load-tour';
import { readStopsOfEach } from './read-tour';
import { toursSeenBy } from './viewers';

/** One entry for a whole tour, in place of its showings. A team's calendar has none. */
export const tourEntries = calendarSource(async (context, { reader, teamId, span }) => {
  if (teamId) return [];
  const tours = await selectTours(context)
    .where(toursSeenBy(reader.id))
    .where('until', '>', span.start)
    .where('start', '<', span.end)
    .where('cancelledAt', 'is', null)
    .orderBy('start')
    .limit(MOST_FROM_A_SOURCE)
    .execute();
  const stopsOf = await readStopsOfEach(context, tours, reader.id);
  const entries: SourcedEntry[] = [];
  for (const tour of tours) {
    const stops = timedStops(stopsOf(tour));
    const [first, last] = [stops[0], stops.at(-1)];
    if (!first || !last) continue;
    entries.push({
      id: tour.id,
      kind: 'tour',
      title: titleOf(summaryFor(reader, tour)),
      detail: dotted(countOf(stops.length, 'home'), !tour.sentAt && 'Draft'),
      lines: stops.map(({ time, home }) =>
        dotted(formatTime(time.start, home.timeZone), formatAddress(home)),
      ),
      when: { start: first.time.start, end: last.time.end },
      home: first.home,
      route: `/tours/${tour.id}`,
      isTentative: !tour.sentAt,
      isAttending: true,
      covers: stops.flatMap(({ request }) => (request ? (request.eventId ?? request.id) : [])),
    });
  }
  return entries;
});
