import { refuseField } from '@open-house/contract/core/errors';
import { NOT_A_POSSIBLE_HOST } from '@open-house/contract/events/event-rules';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { GuardedListing } from '../listings/load-listing';
import { whoMay } from '../parties/parties';
import type { Scheduling } from './schedule';

export function possibleHosts({
  db,
  listing,
}: Context & { listing: GuardedListing }): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('agentProfiles')
    .innerJoin('users', 'users.id', 'agentProfiles.userId')
    .select(['id', 'displayName as name'])
    .where('id', '=', anyOf(whoMay(listing, 'host')))
    .where('status', '=', 'verified')
    .orderBy(sql`id = ${listing.agentId}`, 'desc')
    .orderBy('displayName')
    .execute();
}

export async function requirePossibleHost(context: Scheduling, hostId: string): Promise<void> {
  if (!idsOf(await possibleHosts(context)).includes(hostId))
    refuseField('hostId', NOT_A_POSSIBLE_HOST);
}
