import { refuse } from '@open-house/contract/core/errors';
import { HOUSEHOLD_TOPICS } from '@open-house/contract/households/endpoints';
import { HOUSEHOLD_FULL, MAX_HOUSEHOLD_MEMBERS } from '@open-house/contract/households/household';
import { lockUser, type Named } from '../../access/users';
import { idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { findBuyerProfile } from '../buyers/profiles';
import { cancelInvitations } from '../invitations/invitations';
import { notify, type Notice } from '../notifications/notify';
import { householdStarted } from './domain-events';
import { readHousemates } from './members';

type News = Pick<Notice, 'title' | 'body' | 'aboutUserId'>;

/** Its subject is the person who invites, since they may have no household until it is used. */
export const invitationFrom = (subjectId: string) => ({ kind: 'household', subjectId }) as const;

/** Changes to one household take turns. Gives its id, if the buyer has one. */
export async function lockHousehold(
  context: Context,
  buyerId: string,
): Promise<string | undefined> {
  await lockUser(context, buyerId);
  const household = await context.db
    .selectFrom('households')
    .innerJoin('householdMembers', 'householdMembers.householdId', 'households.id')
    .select('households.id')
    .where('userId', '=', buyerId)
    .where('leftAt', 'is', null)
    .forNoKeyUpdate('households')
    .executeTakeFirst();
  return household?.id;
}

export function requireRoom(members: Named[]): void {
  if (members.length >= MAX_HOUSEHOLD_MEMBERS) refuse(HOUSEHOLD_FULL);
}

export async function addMember(
  { db, now }: Context,
  householdId: string,
  userId: string,
): Promise<void> {
  await db.insertInto('householdMembers').values({ householdId, userId, joinedAt: now }).execute();
}

export async function endMembership({ db, now }: Context, userId: string): Promise<void> {
  await db
    .updateTable('householdMembers')
    .set({ leftAt: now })
    .where((eb) => eb.and({ userId, leftAt: null }))
    .execute();
}

export async function startHousehold(context: Context, founderId: string): Promise<string> {
  const { id } = await context.db
    .insertInto('households')
    .values({ createdAt: context.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addMember(context, id, founderId);
  await emit(context, householdStarted, { householdId: id, founderId });
  return id;
}

/** Call it while the one who comes or goes is a member. */
export async function tellHousehold(context: Context, memberId: string, news: News): Promise<void> {
  const otherIds = idsOf(await readHousemates(context, memberId));
  await notify(context, otherIds, {
    type: 'household_changed',
    route: '/household',
    data: {},
    ...news,
  });
  for (const topic of HOUSEHOLD_TOPICS) await announce(context, topic, [memberId, ...otherIds]);
  await announce(context, 'clients', [(await findBuyerProfile(context, memberId))?.agentId]);
}

/** Nothing is moved or copied: each row was always one member's own. */
export async function leaveHousehold(
  context: Context,
  leaver: Named,
  news: Partial<News> = {},
): Promise<void> {
  const householdId = await lockHousehold(context, leaver.id);
  await cancelInvitations(context, invitationFrom(leaver.id));
  if (!householdId) return;
  await tellHousehold(context, leaver.id, {
    title: `${leaver.displayName} left your household`,
    body: 'Their favorites, votes, notes and searches went with them. Yours stay.',
    aboutUserId: leaver.id,
    ...news,
  });
  await endMembership(context, leaver.id);
}
