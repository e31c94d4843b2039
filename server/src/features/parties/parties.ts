// Who takes part in a listing now: who may act, and who is told.
import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import {
  may,
  needsLicense,
  partsThatMay,
  type Part,
  type Right,
} from '@open-house/contract/parties/parts';
import { sql, type RawBuilder } from 'kysely';
import { isVerifiedAgent, verifiedAgent } from '../../access/roles';
import type { AccessRequest } from '../../access/rule';
import type { Caller } from '../../access/sessions';
import { anyOf } from '../../db/any-of';
import { distinctUsers } from '../../live/announce';

export interface Party {
  userId: string;
  part: Part;
}

/** A listing, or a row that belongs to one, loaded with `partiesOf`. */
export interface WithParties {
  parties: Party[];
}

/** To select beside a row that points to a listing. Its own people come first, as they joined. */
export function partiesOf(listingIdColumn: string): RawBuilder<Party[]> {
  return sql`to_json(array(
    select json_build_object('userId', party.user_id, 'part', party.part) from present_parties party
    where party.listing_id = ${sql.ref(listingIdColumn)} order by party.position
  ))`;
}

/** To compare a listing's id with, in a list of what someone has to do with. */
export function listingsWhere(userId: string, right: Right): RawBuilder<string> {
  return sql`any(array(
    select party.listing_id from present_parties party
    where party.user_id = ${userId} and party.part = ${anyOf(partsThatMay(right))}
  ))`;
}

export function whoMay({ parties }: WithParties, right: Right): string[] {
  return distinctUsers(parties.map(({ userId, part }) => (may(part, right) ? userId : null)));
}

export function coAgentsOf({ parties }: WithParties): string[] {
  return parties.flatMap(({ userId, part }) => (part === 'co_agent' ? userId : []));
}

/** Those who are told of day-to-day work, such as a showing request. A team's lead is spared it. */
export function whoAnswers({ parties }: WithParties): string[] {
  return whoMay({ parties: parties.filter(({ part }) => part !== 'team_lead') }, 'prepare');
}

/** The part by which this person has the right, if any. */
export function partOf(
  { parties }: WithParties,
  person: { id: string } | null | undefined,
  right: Right = 'view',
): Part | null {
  return (
    parties.find(({ userId, part }) => userId === person?.id && may(part, right))?.part ?? null
  );
}

/** As `partOf`, but an agent acts only while they are verified. */
export function actingPartOf(home: WithParties, caller: Caller | null, right: Right): Part | null {
  const part = partOf(home, caller, right);
  return part && (!needsLicense(part) || isVerifiedAgent(caller)) ? part : null;
}

/** For access rules. */
export function requireRight(request: AccessRequest, home: WithParties, right: Right): Part {
  const part = actingPartOf(home, request.caller, right);
  if (part) return part;
  verifiedAgent(request);
  refuse(NOT_ALLOWED);
}

/** True when this person is one of the present parties. */
export function takesPart(userId: string, listingIdColumn: string): RawBuilder<boolean> {
  return sql`(${userId} = any(array(
    select party.user_id from present_parties party where party.listing_id = ${sql.ref(listingIdColumn)}
  )))`;
}
