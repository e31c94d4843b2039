import { refuseField } from '@open-house/contract/core/errors';
import {
  ALREADY_PUBLISHED,
  DRAFTS_ONLY,
  HALF_A_POSITION,
  MLS_NUMBER_TAKEN,
  NOT_LISTED_YET,
  STATE_NOT_SERVED,
  WHOSE_IS_SETTLED,
  ZIP_NEEDED,
} from '@open-house/contract/listings/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { ListingInput } from '@open-house/contract/listings/listing-input';
import type { Insertable } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { violates, type Tables } from '../../db/database';
import { findCreated } from '../../db/find-created';
import { saveRows } from '../../db/save-rows';
import { emit } from '../../domain-events';
import { atomically, type Context } from '../../services';
import { readAgentRegions } from '../agents/regions';
import { partOf } from '../parties/parties';
import { holdPhotos } from '../photos/prune';
import { afterListingsChange } from './after-change';
import { refuseIfAlreadyListed } from './already-listed';
import { listingActivating } from './domain-events';
import { hasMoved } from './has-moved';
import { isListedAhead } from './listed-ahead';
import { loadListing, lockListing, type GuardedListing } from './load-listing';
import type { ListingRow } from './tables';
import { ownersOfNewListing, tellOfPreparedDraft } from './team-listings';
import { timeZoneOf } from './time-zone';
import { zipMismatch } from './zip-mismatch';

async function checkRules(context: Context, home: ListingInput, saved?: ListingRow): Promise<void> {
  const wasOnMarket = saved !== undefined && isOnMarket(saved.status);
  if (isOnMarket(home.status) && !home.zip) refuseField('zip', ZIP_NEEDED);
  const wasPublished = wasOnMarket || saved?.isPublic || saved?.hiddenFor.includes('moderated');
  if (wasPublished && home.status === 'draft') refuseField('status', ALREADY_PUBLISHED);
  if ((home.lat == null) !== (home.lng == null)) refuseField('lat', HALF_A_POSITION);
  if (home.listedOn !== saved?.listedOn && isListedAhead(home, context.now))
    refuseField('listedOn', NOT_LISTED_YET);
  // A sale that is under way can finish, though an admin has since closed its state.
  const isArriving = home.state !== saved?.state || (isOnMarket(home.status) && !wasOnMarket);
  if (isArriving && !(await readAgentRegions(context)).includes(home.state))
    refuseField('state', STATE_NOT_SERVED);
  const isPlaceNew = home.state !== saved?.state || home.zip !== saved.zip;
  const mismatch = isPlaceNew && zipMismatch(home);
  if (mismatch) refuseField('zip', mismatch);
  if (saved && !saved.listedBy !== !home.listedBy) refuseField('listedBy', WHOSE_IS_SETTLED);
}

function explainClash(error: unknown): never {
  if (violates(error, 'listings_agent_id_mls_number_key'))
    refuseField('mlsNumber', MLS_NUMBER_TAKEN);
  throw error;
}

async function toColumns<Input extends Partial<ListingInput>>(
  context: Context,
  { description, photos, ...facts }: Input,
): Promise<Omit<Input, 'description' | 'photos'> & { description?: string; photos?: string[] }> {
  if (photos) await holdPhotos(context, 'photos', photos);
  return {
    ...facts,
    description: description === null ? '' : description,
    photos: photos && [...new Set(photos)],
  };
}

export function createListing(
  request: Context & SignedIn,
  {
    unlessListed,
    ...input
  }: ListingInput & { id?: string; agentId?: string | null; unlessListed?: boolean | null },
): Promise<GuardedListing> {
  return atomically(request, async (context) => {
    const { db, now } = context;
    const owners = await ownersOfNewListing(context, input);
    const earlier = await findCreated(context, 'listings', input.id, owners);
    if (earlier) return loadListing(context, earlier.id);
    await checkRules(context, input);
    if (unlessListed) await refuseIfAlreadyListed(context, owners.agentId, input);
    const columns = await toColumns(context, input);
    const listing = await db
      .insertInto('listings')
      .values({
        ...columns,
        ...owners,
        timeZone: timeZoneOf(input),
        createdAt: now,
        updatedAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(explainClash);
    await afterListingsChange(context, [listing.id]);
    await tellOfPreparedDraft(context, { ...input, ...owners, ...listing });
    return loadListing(context, listing.id);
  });
}

export function updateListing(
  request: Context,
  listingId: string,
  input: Partial<ListingInput>,
): Promise<GuardedListing> {
  return atomically(request, async (context) => {
    const { db, now } = context;
    const saved = await lockListing(context, listingId);
    // The old coordinates would let people check in at the wrong house.
    const changes = { ...(hasMoved(saved, input) && { lat: null, lng: null }), ...input };
    const home = { ...saved, ...changes };
    await checkRules(context, home, saved);
    const isRelisted = isOnMarket(home.status) && !isOnMarket(saved.status);
    const hasStaleDate = isRelisted && saved.isPublic && home.listedOn === saved.listedOn;
    const listing = await db
      .updateTable('listings')
      .set({
        ...(await toColumns(context, changes)),
        ...(isRelisted && { relistedAt: now }),
        ...(hasStaleDate && { listedOn: null }),
        timeZone: timeZoneOf(home),
        updatedAt: now,
      })
      .where('id', '=', listingId)
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(explainClash);
    await afterListingsChange(context, [listingId]);
    return loadListing(context, listing.id);
  });
}

/** As `updateListing`, for someone who may only be preparing a draft. */
export function editListing(
  request: Context & SignedIn,
  listingId: string,
  input: Partial<ListingInput>,
): Promise<GuardedListing> {
  return atomically(request, async (context) => {
    const saved = await lockListing(context, listingId);
    const staysDraft = saved.status === 'draft' && (input.status ?? 'draft') === 'draft';
    if (!staysDraft && !partOf(saved, context.caller, 'manage')) refuseField('status', DRAFTS_ONLY);
    if (input.status === 'active' && saved.status !== 'active')
      await emit(context, listingActivating, { listingId });
    return updateListing(context, listingId, input);
  });
}

/** Many at once, already checked. One whose id exists takes the `changing` columns. */
export function saveListingRows(
  context: Context,
  rows: Insertable<Tables['listings']>[],
  changing: readonly (keyof ListingRow)[],
): Promise<void> {
  return saveRows(context, 'listings', rows, { key: 'id', changing }).catch(explainClash);
}
