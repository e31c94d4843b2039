import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { GuardedListing } from '../listings/load-listing';
import { notify, notifyEach } from '../notifications/notify';
import { partiesOf, whoMay } from '../parties/parties';
import type { Person } from './read-people';

export const IS_LEAD_NOW = 'is the lead agent now';

interface News {
  about: Person;
  /** What follows their name. */
  toOthers: string;
  toThem: { title: string; route: string };
}

/** Tells the listing's agents and sellers, but for the one who did it. */
export async function tellPeople(
  context: Context,
  listing: GuardedListing,
  { about, toOthers, toThem }: News,
): Promise<void> {
  const audience = whoMay(listing, 'follow').filter((id) => id !== context.caller?.id);
  const notice = {
    type: 'listing_people_changed',
    body: listing.address,
    data: { listingId: listing.id },
  } as const;
  if (audience.includes(about.id)) await notify(context, [about.id], { ...notice, ...toThem });
  await notify(
    context,
    audience.filter((id) => id !== about.id),
    {
      ...notice,
      title: `${about.name} ${toOthers}`,
      route: `/listings/${listing.id}/people`,
      aboutUserId: about.id,
    },
  );
}

/** For homes that have passed to a team's lead, who is told once for all of them. */
export async function tellOfNewLead(context: Context, listingIds: string[]): Promise<void> {
  const listings = await context.db
    .selectFrom('listings')
    .innerJoin('users as lead', 'lead.id', 'listings.agentId')
    .select(['listings.id', 'address', 'lead.id as leadId', 'displayName'])
    .select(partiesOf('listings.id').as('parties'))
    .where('listings.id', '=', anyOf(listingIds))
    .execute();
  const notices = listings.flatMap(({ id, address, leadId, displayName, ...listing }) =>
    whoMay(listing, 'follow')
      .filter((userId) => userId !== leadId)
      .map((userId) => ({
        userId,
        type: 'listing_people_changed' as const,
        title: `${displayName} ${IS_LEAD_NOW}`,
        body: address,
        route: `/listings/${id}/people`,
        data: { listingId: id },
        aboutUserId: leadId,
      })),
  );
  await notifyEach(context, notices);
}
