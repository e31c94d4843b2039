import { LINK_CANNOT_RESUME } from '@open-house/contract/accounts/paused-link';
import { refuse } from '@open-house/contract/core/errors';
import { pausableLink } from '../accounts/paused-links';
import { joinHousehold } from './join';
import { readHousemates } from './members';
import { leaveHousehold, lockHousehold } from './membership';

export const householdLink = pausableLink({
  kind: 'household',
  async pause(context, user) {
    const householdId = await lockHousehold(context, user.id);
    const [first] = await readHousemates(context, user.id);
    await leaveHousehold(context, user, {
      title: `Sharing with ${user.displayName} is paused`,
      body: 'Their password was reset. They are back once they confirm the household.',
    });
    if (!householdId || !first) return [];
    return [
      {
        subject: householdId,
        title: `${first.displayName}'s household`,
        detail:
          'Its members see your favorites, votes, searches and new notes. Its agent becomes yours.',
        aboutUserId: first.id,
      },
    ];
  },
  async resume(context, user, householdId) {
    const member = await context.db
      .selectFrom('householdMembers')
      .select('userId')
      .where((eb) => eb.and({ householdId, leftAt: null }))
      .executeTakeFirst();
    const isAlone = (await readHousemates(context, user.id)).length === 0;
    if (!member || !isAlone) refuse(LINK_CANNOT_RESUME);
    await joinHousehold(context, user, member.userId, 'theirs');
  },
});
