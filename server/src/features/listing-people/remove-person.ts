import { refuse } from '@open-house/contract/core/errors';
import { LEAD_MUST_HAND_OVER } from '@open-house/contract/listing-people/endpoints';
import type { Context } from '../../services';
import type { GuardedListing } from '../listings/load-listing';
import { leaveListing } from '../parties/listing-parties';
import { tellPeople } from './news';
import { peopleOf } from './read-people';

/** For a listing whose lock the transaction holds. Someone who is already gone is no error. */
export async function removePerson(
  context: Context,
  listing: GuardedListing,
  userId: string,
): Promise<void> {
  const person = (await peopleOf(context, listing)).find(({ id }) => id === userId);
  if (!person) return;
  if (person.part === 'lead') refuse(LEAD_MUST_HAND_OVER);
  await leaveListing(context, listing, [userId]);
  const was = person.part === 'seller' ? 'linked as a seller' : 'a co-agent';
  await tellPeople(context, listing, {
    about: person,
    toOthers: `is no longer ${was}`,
    toThem: { title: `You are no longer ${was}`, route: '/' },
  });
}
