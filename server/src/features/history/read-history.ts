import { mapPage, type Page } from '@open-house/contract/core/reply';
import type { EntryKind, HistoryEntry } from '@open-house/contract/history/history-entry';
import { sql, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { nestedInstant, nestedRow } from '../../db/nested';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { feedbackOf } from '../visits/feedback-of';
import { listingBriefOf } from '../listings/brief';
import { isTakenDown } from '../listings/taken-down';
import { isWithheldFrom, withheldIf } from '../listings/withheld';
import type { ActivityView } from '../visits/activity-view';

type EntryRow = Pick<HistoryEntry, 'id' | 'kind' | 'at' | 'buyerId' | 'note'> & {
  listingId: string;
};

/** Only what is needed to sort them. The details are read for one page. */
function entriesOf(buyerIds: string[], { visits, showsHome }: ActivityView): RawBuilder<EntryRow> {
  return sql`(
    with made as (
      select id, checked_in_at, owner_id, listing_id, event_id, anonymous
      from ${visits} visits where owner_id = any(${buyerIds})
    )
    select id, 'visit' as kind, checked_in_at as at, owner_id as buyer_id, listing_id, event_id,
      id as visit_id, anonymous, null::text as note
    from made
    union all
    select feedback.id, 'feedback', created_at, owner_id, made.listing_id, event_id, visit_id, null, null
    from made join feedback on feedback.visit_id = made.id
    union all
    select rsvps.id, case when cancelled then 'cancelled_rsvp' else 'rsvp' end,
      coalesce(rsvps.changed_at, rsvps.created_at), buyer_id, listing_id, event_id, null, null, null
    from rsvps join events on events.id = rsvps.event_id
    where buyer_id = any(${buyerIds}) and events.type = 'open_house' and ${showsHome('events.listingId')}
    union all
    select id, 'showing_request', created_at, buyer_id, listing_id, event_id, null, null, null
    from showing_requests where buyer_id = any(${buyerIds})
    union all
    select id, 'favorite', created_at, buyer_id, listing_id, null, null, null, null
    from favorites where buyer_id = any(${buyerIds}) and ${showsHome('favorites.listingId')}
    union all
    select id, reaction, updated_at, buyer_id, listing_id, null, null, null, null
    from reactions where buyer_id = any(${buyerIds}) and ${showsHome('reactions.listingId')}
    union all
    select id, 'note', updated_at, buyer_id, listing_id, null, null, null, note
    from private_notes where buyer_id = any(${buyerIds}) and ${showsHome('privateNotes.listingId')}
  )`;
}

const isHomeHidden = isTakenDown('entry.listingId');

const DETAILS = [
  isHomeHidden.as('isHomeHidden'),
  listingBriefOf('entry.listingId').as('listing'),
  sql<string>`(select display_name from users where id = entry.buyer_id)`.as('buyerName'),
  nestedRow<HistoryEntry['event']>(sql`
    select id, type, ${nestedInstant('start')} as start, ${nestedInstant('end')} as "end",
      ${nestedInstant('cancelledAt')} as cancelled_at
    from events where id = entry.event_id
  `).as('event'),
  sql<HistoryEntry['visit']>`case when kind = 'visit' then json_build_object(
    'anonymous', anonymous,
    'has_feedback', (select count(*) > 0 from feedback where visit_id = entry.visit_id)
  ) end`.as('visit'),
  sql<HistoryEntry['feedback']>`
    case when kind = 'feedback' then ${feedbackOf('entry.visitId')} end
  `.as('feedback'),
  nestedRow<HistoryEntry['showingRequest']>(sql`
    select status, ended_as, ${nestedInstant('expiresAt')} as expires_at, slots,
    case when suggested_start is not null then json_build_object(
      'start', ${nestedInstant('suggestedStart')}, 'end', ${nestedInstant('suggestedEnd')}
    ) end as suggestion
    from showing_requests where id = entry.id and entry.kind = 'showing_request'
  `).as('showingRequest'),
] as const;

interface Narrowing {
  cursor?: string | null;
  kind?: EntryKind | null;
  listingId?: string | null;
}

function toEntry({ isWithheld, ...entry }: HistoryEntry & { isWithheld: boolean }): HistoryEntry {
  if (!entry.isHomeHidden) return entry;
  return { ...entry, listing: withheldIf(isWithheld, { ...entry.listing, coverPhotoId: null }) };
}

/** Of a hidden home, only visits and appointments stay, since the buyer may still act on those. */
export async function readHistory(
  { db, caller }: Context & SignedIn,
  buyerIds: string[],
  view: ActivityView,
  { cursor, kind, listingId }: Narrowing,
): Promise<Page<HistoryEntry>> {
  let entries = db
    .selectFrom(entriesOf(buyerIds, view).as('entry'))
    .select(['entry.id', 'kind', 'at', 'buyerId', 'note', ...DETAILS])
    .select(isWithheldFrom(caller.id, 'entry.listingId').as('isWithheld'))
    .where(sql<boolean>`not (kind in ('favorite', 'like', 'dislike', 'note') and ${isHomeHidden})`);
  if (kind) entries = entries.where('kind', '=', kind);
  if (listingId) entries = entries.where('listingId', '=', listingId);
  const page = await readPage(entries, {
    by: 'entry.at',
    keyType: 'instant',
    id: 'entry.id',
    direction: 'desc',
    cursor,
  });
  return mapPage(page, toEntry);
}
