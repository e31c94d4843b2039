import { valuesOf } from '@open-house/contract/core/words';
import type {
  ListingAgent,
  ListingPeople,
  ListingPerson,
} from '@open-house/contract/listing-people/listing-people';
import { MAX_PARTIES, may } from '@open-house/contract/parties/parts';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { openInvitations } from '../invitations/invitations';
import type { ListingGrant } from '../listings/access';
import { isInviterPresent } from '../listings/join-by-invitation';
import type { GuardedListing } from '../listings/load-listing';
import { listingsWhere, partOf, whoMay } from '../parties/parties';

export type Person = ListingPerson & { isVerified: boolean };

/** Its own agents and sellers: the lead first, then as they joined. */
export async function peopleOf({ db }: Context, listing: GuardedListing): Promise<Person[]> {
  const accounts = await db
    .selectFrom('users')
    .leftJoin('agentProfiles', (join) => join.onRef('userId', '=', 'id').on('role', '=', 'agent'))
    .select(['id', 'displayName as name', 'brokerage', 'agentProfiles.phone', 'photoId', 'status'])
    .where('id', '=', anyOf(whoMay(listing, 'follow')))
    .execute();
  return listing.parties
    .flatMap(({ userId, part }) => {
      const account = may(part, 'follow') && accounts.find(({ id }) => id === userId);
      return account ? { ...account, part, isVerified: account.status === 'verified' } : [];
    })
    .sort((a, b) => Number(b.part === 'lead') - Number(a.part === 'lead'));
}

export async function readPeople(context: Context & ListingGrant): Promise<ListingPeople> {
  const { listing, caller } = context;
  const open = partOf(listing, caller, 'manage') ? await openInvitations(context, listing.id) : [];
  const usable = open.filter((invitation) => isInviterPresent(listing, invitation));
  return {
    people: await peopleOf(context, listing),
    invitations: valuesOf(MAX_PARTIES).flatMap((part) =>
      usable.filter(({ kind }) => kind === part).map((invitation) => ({ ...invitation, part })),
    ),
  };
}

/** Each once, however many of the seller's homes they have. Lead agents come first. */
export function agentsOfSeller(
  { db }: Context,
  sellerId: string,
): Promise<(ListingAgent & { id: string })[]> {
  return db
    .selectFrom('listingParties as party')
    .innerJoin('users', 'users.id', 'party.userId')
    .innerJoin('agentProfiles as profile', 'profile.userId', 'users.id')
    .select(['users.id', 'displayName as name', 'brokerage', 'profile.phone', 'photoId'])
    .where('party.listingId', '=', listingsWhere(sellerId, 'sell'))
    .where('party.part', 'in', ['lead', 'co_agent'])
    .where('party.leftAt', 'is', null)
    .groupBy(['users.id', 'profile.userId'])
    .orderBy(sql`bool_or(party.part = 'lead')`, 'desc')
    .orderBy('displayName')
    .execute();
}
