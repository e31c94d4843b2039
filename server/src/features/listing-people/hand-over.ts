import { refuseField } from '@open-house/contract/core/errors';
import { NOT_A_CO_AGENT } from '@open-house/contract/listing-people/endpoints';
import type { SignedIn } from '../../access/roles';
import type { Context } from '../../services';
import { changeLeadAgent, IS_LEAD_NOW } from '../listings/change-lead-agent';
import { loadListing, type GuardedListing } from '../listings/load-listing';
import { followTeamChange } from '../listings/team-listings';
import { joinListing } from '../parties/listing-parties';
import { tellPeople } from './news';
import { peopleOf, type Person } from './read-people';

/** The longest-serving first. */
async function possibleLeads(context: Context, listing: GuardedListing): Promise<Person[]> {
  const people = await peopleOf(context, listing);
  return people.filter(({ part, isVerified }) => part === 'co_agent' && isVerified);
}

async function afterHandOver(
  context: Context,
  before: GuardedListing,
  heir: Person,
): Promise<void> {
  await followTeamChange(context, before);
  await tellPeople(context, await loadListing(context, before.id), {
    about: heir,
    toOthers: IS_LEAD_NOW,
    toThem: { title: 'You are the lead agent now', route: `/listings/${before.id}/manage` },
  });
}

/** The lead and a co-agent change places, on a listing whose lock the transaction holds. */
export async function handOver(
  context: Context & SignedIn,
  listing: GuardedListing,
  agentId: string,
): Promise<void> {
  const heir =
    (await possibleLeads(context, listing)).find(({ id }) => id === agentId) ??
    refuseField('agentId', NOT_A_CO_AGENT);
  await changeLeadAgent(context, [listing.id], heir.id);
  await joinListing(context, await loadListing(context, listing.id), context.caller.id, 'co_agent');
  await afterHandOver(context, listing, heir);
}

/** For a lead who can no longer act. With no co-agent to take over, nothing changes. */
export async function passToCoAgent(context: Context, listing: GuardedListing): Promise<void> {
  const [heir] = await possibleLeads(context, listing);
  if (!heir) return;
  await changeLeadAgent(context, [listing.id], heir.id);
  await afterHandOver(context, listing, heir);
}
