// Bounds how often one account can make another's phone sound, whatever the feature.
import { MINUTE } from '@open-house/contract/core/time';
import { KIND_OF } from '@open-house/contract/notifications/kinds';
import { sql } from 'kysely';
import { countTries, type RateLimit, type Tally } from '../../access/rate-limit';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { AddressedNotice } from './notify';

export const NOTICES_BY_SENDER: RateLimit = { name: 'notice', tries: 10, per: 5 * MINUTE };

/**
 * A buyer whom a notice does not name is counted with all others at that home. A count of their
 * own would tie what they do anonymously to what they do by name.
 */
function senderOf({ caller }: Context, { aboutUserId, type, data }: AddressedNotice): string {
  return (
    aboutUserId ?? (caller?.role === 'agent' ? caller.id : `${KIND_OF[type]}:${data.listingId}`)
  );
}

/** Counts them, and gives those past the limit, by id. Nothing about safety is counted. */
export async function findOverLimit(
  context: Context,
  notices: (AddressedNotice & { id: string })[],
): Promise<Map<string, Tally>> {
  const limited = notices.filter(({ type }) => KIND_OF[type] !== null);
  if (limited.length === 0) return new Map();
  const pairs = limited.map((notice) => `${senderOf(context, notice)}:${notice.userId}`);
  const tallies = await countTries(context, NOTICES_BY_SENDER, pairs);
  return new Map(
    limited.flatMap(({ id }, index) => {
      const tally = tallies[index];
      return tally && tally.count > NOTICES_BY_SENDER.tries ? [[id, tally]] : [];
    }),
  );
}

/** Each takes the place of a held one with the same headline, so the activity list is not flooded either. */
export async function holdNotices({ db }: Context, overLimit: Map<string, Tally>): Promise<void> {
  if (overLimit.size === 0) return;
  const held = [...overLimit].map(([id, tally]) => ({ id, ...tally }));
  await sql`
    insert into held_notices (notification_id, limit_key, release_at)
    select id, key, "expiresAt"
    from jsonb_to_recordset(${JSON.stringify(held)}) as held (id uuid, key text, count int, "expiresAt" timestamptz)
    join notifications using (id) order by count
  `.execute(db);
  await sql`
    delete from notifications where id = any(array(
      select id from (
        select id, row_number() over (partition by limit_key, title, route, data order by position desc) as age
        from held_notices join notifications on id = notification_id
        where limit_key = ${anyOf(held.map(({ key }) => key))}
      ) held where age > 1
    ))
  `.execute(db);
}
