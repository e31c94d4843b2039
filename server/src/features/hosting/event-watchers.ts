import { sql, type RawBuilder } from 'kysely';

/** The listing's agent and seller, and everyone who hosts the event or once did, as an array. */
export function watchersOfEvent(eventIdColumn: string): RawBuilder<(string | null)[]> {
  return sql`(
    select array[own.host_id, home.agent_id, home.seller_id]
      || array(select host_id from former_hosts where former_hosts.event_id = own.id)
    from events own join listings home on home.id = own.listing_id
    where own.id = ${sql.ref(eventIdColumn)}
  )::uuid[]`;
}
