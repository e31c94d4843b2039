import { HOUR } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { spanFrom } from '@open-house/contract/events/span';
import { sql } from 'kysely';
import { calendarSource, MOST_FROM_A_SOURCE } from '../calendar/sources';
import { listingsWhere } from '../parties/parties';
import { selectOpenSteps } from './read-closings';

/** The steps still to be done. The team's calendar has only those of homes that the team sells. */
export const stepEntries = calendarSource(async (context, { reader, teamId, span }) => {
  const isTeamsListing = sql<boolean>`listings.team_id = ${teamId} and closings.is_listed_here
    and listings.id = ${listingsWhere(reader.id, 'coordinate')}`;
  const steps = await selectOpenSteps(context, reader.id)
    .where(sql<boolean>`due between ${span.start}::date and ${span.end}::date`)
    .$if(teamId !== null, (query) => query.where(isTeamsListing))
    .orderBy('due')
    .orderBy('title')
    .limit(MOST_FROM_A_SOURCE)
    .execute();
  return steps.map(({ id, closingId, title, due, time, listing }) => ({
    id,
    kind: 'deadline',
    title,
    when: time ? spanFrom(fromWallClock(`${due}T${time}`, listing.timeZone), HOUR) : due,
    home: listing,
    route: `/closings/${closingId}`,
  }));
});
