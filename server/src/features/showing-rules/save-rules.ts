import type { Input } from '@open-house/contract/core/endpoint';
import { refuseField } from '@open-house/contract/core/errors';
import { placeAndTime } from '@open-house/contract/events/span';
import type { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { isBlocked } from '@open-house/contract/showing-rules/free-times';
import {
  CODE_IN_INSTRUCTIONS,
  type ShowingRules,
  type WeeklyBlock,
} from '@open-house/contract/showing-rules/rules';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/database';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Scheduling } from '../events/schedule';
import { notify } from '../notifications/notify';
import { partOf, whoAnswers, whoMay } from '../parties/parties';
import { rulesChanged } from './domain-events';
import { encryptEntryCode, readEntryCode } from './entry-code';
import { readHomeSchedule } from './free-times';
import { readRules } from './read-rules';

/** A shorter one can turn up in instructions by chance. */
const SHORTEST_TELLING_CODE = 4;

async function store(
  context: Scheduling,
  changes: Updateable<Tables['showingRules']>,
): Promise<ShowingRules> {
  const { db, listing } = context;
  const before = await readRules(context, listing.id);
  const row = { ...changes, listingId: listing.id };
  await db
    .insertInto('showingRules')
    .values(row)
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet(row))
    .execute();
  const rules = await readRules(context, listing.id);
  await emit(context, rulesChanged, { listing, isNewApproval: rules.approval !== before.approval });
  await announce(context, 'requests', whoMay(listing, 'view'), listing.id);
  return rules;
}

export async function saveRules(
  context: Scheduling,
  { entryCode, ...changes }: Input<typeof showingRulesApi.save>,
): Promise<ShowingRules> {
  const { id } = context.listing;
  const encryptedEntryCode = entryCode && encryptEntryCode(context, id, entryCode);
  const rules = await store(context, { ...changes, encryptedEntryCode });
  const code = (await readEntryCode(context, id)) ?? '';
  if (code.length >= SHORTEST_TELLING_CODE && rules.instructions?.includes(code))
    refuseField('instructions', CODE_IN_INSTRUCTIONS);
  return rules;
}

/** A showing that is booked stays, since others count on it. Its agent is told to sort it out. */
export async function saveWeeklyBlocks(
  context: Scheduling,
  weeklyBlocks: WeeklyBlock[],
): Promise<{ coversShowing: boolean }> {
  const { caller, listing } = context;
  const before = await readHomeSchedule(context, listing);
  const rules = await store(context, { weeklyBlocks: JSON.stringify(weeklyBlocks) });
  const covered = before.showings.find(
    (showing) => isBlocked({ ...before, rules }, showing) && !isBlocked(before, showing),
  );
  if (covered && partOf(listing, caller, 'sell')) {
    await notify(context, whoAnswers(listing), {
      type: 'proposal_received',
      title: 'Your seller blocked a weekly time that has a showing',
      body: placeAndTime(listing, covered),
      route: `/listings/${listing.id}/manage`,
      data: { listingId: listing.id },
    });
  }
  return { coversShowing: covered !== undefined };
}
