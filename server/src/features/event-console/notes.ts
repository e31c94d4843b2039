import type { Input } from '@open-house/contract/core/endpoint';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { eventConsoleApi } from '@open-house/contract/event-console/endpoints';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { on } from '../../domain-events';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { timelineSource } from '../contacts/timeline';
import type { EventGrant } from '../events/access';
import { isShownTo } from '../visits/attendees';
import { visitsFolded, visitsUntied } from '../visits/domain-events';

export function markVisit(
  request: Context & EventGrant,
  visitId: string,
  { isStarred, note }: Input<typeof eventConsoleApi.mark>,
): Promise<void> {
  const [agentId, { id: eventId, listingId }] = [request.caller.id, request.event];
  return atomically(request, async (context) => {
    const { db, now } = context;
    const shown = await db
      .selectFrom('visits')
      .select('id')
      .where((eb) => eb.and({ id: visitId, eventId }))
      .where(isShownTo({ userId: agentId }, { eventId }))
      .forKeyShare()
      .executeTakeFirst();
    if (!shown) refuse(NOT_FOUND);
    const marks = { agentId, isStarred: isStarred ?? undefined, note };
    await db
      .insertInto('visitNotes')
      .values({ visitId, ...marks, notedAt: now })
      .onConflict((conflict) =>
        conflict
          .columns(['visitId', 'agentId'])
          .doUpdateSet({ ...marks, notedAt: note ? now : undefined }),
      )
      .execute();
    await announce(context, 'visits', [agentId], listingId);
  });
}

const inTimeline = timelineSource(async ({ db }, { contact, visits }) => {
  const notes = await db
    .selectFrom('visitNotes')
    .selectAll()
    .where('visitId', '=', anyOf(idsOf(visits)))
    .where('agentId', '=', contact.agentId)
    .execute();
  return notes.flatMap(({ note, notedAt: at }) =>
    note
      ? { kind: 'note', at, title: 'Your note from the console', lines: [note], route: null }
      : [],
  );
});

/** One on an anonymous visit stays, since its going would tie that visit to this deletion. */
const goWithAccount = on(visitsUntied, ({ db }, { visitIds }) => {
  const named = db
    .selectFrom('visits')
    .select('id')
    .where('id', '=', anyOf(visitIds))
    .where('anonymous', '=', false);
  return db.deleteFrom('visitNotes').where('visitId', 'in', named).execute();
});

const followFoldedVisit = on(visitsFolded, ({ db }, { keptId, droppedId }) =>
  sql`
    insert into visit_notes as kept (visit_id, agent_id, is_starred, note, noted_at)
    select ${keptId}, agent_id, is_starred, note, noted_at from visit_notes where visit_id = ${droppedId}
    on conflict (visit_id, agent_id) do update set is_starred = kept.is_starred or excluded.is_starred,
      note = nullif(concat_ws(chr(10), kept.note, excluded.note), '')
  `.execute(db),
);

export const noteSubscriptions = [inTimeline, goWithAccount, followFoldedVisit];
