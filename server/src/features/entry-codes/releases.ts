import { refuse } from '@open-house/contract/core/errors';
import { isByLink, NOTHING_TO_RELEASE } from '@open-house/contract/entry-codes/entry-code';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { whoMay } from '../parties/parties';
import type { RequestGrant } from '../showings/access';
import type { GuardedRequest } from '../showings/read-requests';

/** A release holds only while whoever made it is still one of the listing's agents. */
export async function isReleased({ db }: Context, request: GuardedRequest): Promise<boolean> {
  const release = await db
    .selectFrom('entryCodeReleases')
    .select('requestId')
    .where('requestId', '=', request.id)
    .where('releaserId', '=', anyOf(whoMay(request, 'manage')))
    .executeTakeFirst();
  return release !== undefined;
}

export const announceToAgents = (context: Context, request: GuardedRequest): Promise<void> =>
  announce(context, 'requests', whoMay(request, 'manage'), request.listingId);

export async function releaseCode(context: Context & RequestGrant): Promise<void> {
  const { db, caller, showingRequest: request } = context;
  if (request.status !== 'confirmed' || !isByLink(request)) refuse(NOTHING_TO_RELEASE);
  const release = { requestId: request.id, releaserId: caller.id };
  await db
    .insertInto('entryCodeReleases')
    .values(release)
    .onConflict((conflict) => conflict.column('requestId').doUpdateSet(release))
    .execute();
  await announceToAgents(context, request);
}

export async function withholdCode(context: Context & RequestGrant): Promise<void> {
  const { db, showingRequest: request } = context;
  await db.deleteFrom('entryCodeReleases').where('requestId', '=', request.id).execute();
  await announceToAgents(context, request);
}
