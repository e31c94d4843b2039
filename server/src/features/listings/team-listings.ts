import { NOT_ALLOWED, refuse, refuseField } from '@open-house/contract/core/errors';
import { DRAFTS_ONLY } from '@open-house/contract/listings/endpoints';
import type { ListingStatus } from '@open-house/contract/listings/listing';
import { isVerifiedAgent, type SignedIn } from '../../access/roles';
import type { Context } from '../../services';
import { notify } from '../notifications/notify';
import { afterPartiesChange } from '../parties/listing-parties';
import { whoMay } from '../parties/parties';
import { leadOf, lockTeamOf, workingAgentIn } from '../teams/members';
import { teamOfNewListings } from '../teams/paused-seat';
import { loadListing, type GuardedListing } from './load-listing';

/** Whose a new listing is. An assistant or the team's lead may prepare a draft for a teammate. */
export async function ownersOfNewListing(
  context: Context & SignedIn,
  input: { agentId?: string | null; status: ListingStatus },
): Promise<{ agentId: string; teamId: string | null }> {
  const { caller } = context;
  if (isVerifiedAgent(caller) && (input.agentId ?? caller.id) === caller.id)
    return { agentId: caller.id, teamId: await teamOfNewListings(context, caller.id) };

  const team = await lockTeamOf(context, caller.id);
  if (!team || caller.seat === 'agent') refuse(NOT_ALLOWED);
  if (input.status !== 'draft') refuseField('status', DRAFTS_ONLY);
  return { agentId: workingAgentIn(team, input.agentId ?? leadOf(team)?.id).id, teamId: team.id };
}

export async function tellOfPreparedDraft(
  context: Context & SignedIn,
  { id: listingId, agentId, address }: { id: string; agentId: string; address: string },
): Promise<void> {
  const { caller } = context;
  await notify(context, agentId === caller.id ? [] : [agentId], {
    type: 'team_changed',
    title: `${caller.displayName} started a draft for you`,
    body: address,
    route: `/listings/${listingId}/manage`,
    data: { listingId },
    aboutUserId: caller.id,
  });
}

/** For a listing whose lock the transaction holds. */
export async function setListingTeam(
  context: Context,
  listing: GuardedListing,
  teamId: string | null,
): Promise<void> {
  await context.db.updateTable('listings').set({ teamId }).where('id', '=', listing.id).execute();
  await followTeamChange(context, listing);
}

/** Takes the listing as it was before its team may have changed. */
export async function followTeamChange(context: Context, listing: GuardedListing): Promise<void> {
  const before = whoMay(listing, 'view');
  const after = whoMay(await loadListing(context, listing.id), 'view');
  await afterPartiesChange(context, listing, {
    joined: after.filter((id) => !before.includes(id)),
    left: before.filter((id) => !after.includes(id)),
  });
}

/** Each stays its lead agent's. */
export async function releaseTeamListings({ db }: Context, teamId: string): Promise<void> {
  await db.updateTable('listings').set({ teamId: null }).where('teamId', '=', teamId).execute();
}
