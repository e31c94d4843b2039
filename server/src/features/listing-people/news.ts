import type { Context } from '../../services';
import type { GuardedListing } from '../listings/load-listing';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import type { Person } from './read-people';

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
