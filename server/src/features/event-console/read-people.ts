import type { Input, Output } from '@open-house/contract/core/endpoint';
import type {
  ConsoleFilter,
  ConsoleView,
  eventConsoleApi,
} from '@open-house/contract/event-console/endpoints';
import { READINESS } from '@open-house/contract/event-console/readiness';
import { eventStatusAt, isOpen } from '@open-house/contract/events/event';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { EventGrant } from '../events/access';
import { pageOfAttendees } from '../visits/attendees';
import { feedbackHas, POINTS, SIGNAL_TESTS, SIGNALS_SHOWN } from './signals';

const ownMark = <Value>(column: 'isStarred' | 'note', agentId: string): RawBuilder<Value> =>
  sql`(select ${sql.ref(column)} from visit_notes where visit_id = visits.id and agent_id = ${agentId})`;

const filtersFor = (agentId: string): Record<ConsoleFilter, RawBuilder<boolean>> => ({
  starred: ownMark('isStarred', agentId),
  ready: sql`${POINTS} >= ${READINESS.Warm}`,
  reachable: sql`num_nonnulls(visits.phone, visits.email) > 0`,
  represented: sql`visits.represented`,
  selling: sql`visits.has_home_to_sell`,
  feedback: feedbackHas(sql`true`),
  not_buying: SIGNAL_TESTS.not_buying,
});

/** It reads only what an attendee's card always shows, so no hidden comment and no buyer's agent. */
const matches = (words: string, agentId: string): RawBuilder<boolean> => sql`
  fold_text(concat_ws(' ',
    ${anonymousLabel('')} || visits.anon_code, visits.guest_name, visits.phone, visits.email,
    (select display_name from users where users.id = visits.buyer_id),
    jsonb_path_query_array(visits.door_answers, '$[*].answer'),
    (select comment from feedback where feedback.visit_id = visits.id and not is_comment_hidden),
    ${ownMark('note', agentId)}
  )) like all(array(select '%' || word || '%' from string_to_table(fold_text(${words}), ' ') word))
`;

function isInView({ matching, only }: ConsoleView, agentId: string): RawBuilder<boolean> {
  const isLetThrough = only ? filtersFor(agentId)[only] : sql`true`;
  return sql`(${isLetThrough} and ${matching ? matches(matching, agentId) : sql`true`})`;
}

export async function pageOfPeople(
  context: Context & EventGrant,
  view: Input<typeof eventConsoleApi.people>,
): Promise<Output<typeof eventConsoleApi.people>> {
  const { db, now, event } = context;
  const agentId = context.caller.id;
  const order =
    view.order ?? (isOpen({ status: eventStatusAt(event, now) }) ? 'newest' : 'readiness');
  const page = await pageOfAttendees(
    context,
    { eventId: event.id },
    { userId: agentId, seesContact: true },
    view.cursor,
    {
      among: isInView(view, agentId),
      rank: order === 'readiness' ? POINTS : sql`0`,
    },
  );
  const extras = await db
    .selectFrom('visits')
    .select([
      'id',
      SIGNALS_SHOWN.as('signals'),
      sql<boolean>`${ownMark('isStarred', agentId)} is true`.as('isStarred'),
      ownMark<string | null>('note', agentId).as('note'),
      sql<string | null>`(
        select contact_id from contact_visits join contacts on contacts.id = contact_id
        where visit_id = visits.id and agent_id = ${agentId}
      )`.as('contactId'),
    ])
    .where('id', '=', anyOf(idsOf(page.items)))
    .execute();
  const items = page.items.flatMap((attendee) =>
    extras.filter(({ id }) => id === attendee.id).map((extra) => ({ ...attendee, ...extra })),
  );
  return { ...page, items, order };
}
