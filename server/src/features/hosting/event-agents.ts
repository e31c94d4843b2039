import { sql, type RawBuilder } from 'kysely';

/** The ids of the listing's agent and of everyone who hosts the event or once did, as an array. */
export function agentsOfEvent(eventIdColumn: string): RawBuilder<(string | null)[]> {
  return sql`(
    select array[own.host_id, home.agent_id]
      || array(select host_id from former_hosts where former_hosts.event_id = own.id)
    from events own join listings home on home.id = own.listing_id
    where own.id = ${sql.ref(eventIdColumn)}
  )::uuid[]`;
}
