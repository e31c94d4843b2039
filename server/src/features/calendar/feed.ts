// The private address by which Google, Apple or Outlook subscribes to a calendar.
import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { endpointPath } from '@open-house/contract/core/client';
import { refuse } from '@open-house/contract/core/errors';
import { LINK_REVOKED } from '@open-house/contract/private-links/private-link';
import type { AccessRequest } from '../../access/rule';
import { lockUser } from '../../access/users';
import { atomically, type Context } from '../../services';
import { derivedToken, issueDerivedLink } from '../private-links/issue-link';
import { findLink, linkHolder } from '../private-links/open-link';
import type { LinkPurpose } from '../private-links/purpose';
import { revokeLinks } from '../private-links/revoke-links';
import type { CalendarQuestion } from './sources';

const CALENDAR_LINK: LinkPurpose = {
  name: 'calendar',
  path: (linkToken) => endpointPath(calendarApi.feed, { linkToken }),
  lasts: null,
};

interface Owner {
  userId: string;
  teamId: string | null;
}

export type Subscriber = Omit<CalendarQuestion, 'span'>;

export async function findAddress(context: Context, owner: Owner): Promise<string | null> {
  const feed = await context.db
    .selectFrom('calendarFeeds')
    .select('id')
    .where((eb) => eb.and(owner))
    .executeTakeFirst();
  if (!feed) return null;
  const link = await findLink(
    context,
    CALENDAR_LINK,
    derivedToken(context, CALENDAR_LINK, feed.id),
  );
  return link ? context.publicUrl + CALENDAR_LINK.path(link.token) : null;
}

export function endAddresses(request: Context, owner: Owner | { userId: string }): Promise<void> {
  return atomically(request, async (context) => {
    const ended = await context.db
      .deleteFrom('calendarFeeds')
      .where((eb) => eb.and(owner))
      .returning('id')
      .execute();
    for (const { id } of ended) await revokeLinks(context, { subjectId: id });
  });
}

export function replaceAddress(request: Context, owner: Owner): Promise<string> {
  return atomically(request, async (context) => {
    await lockUser(context, owner.userId);
    await endAddresses(context, owner);
    const { id } = await context.db
      .insertInto('calendarFeeds')
      .values(owner)
      .returning('id')
      .executeTakeFirstOrThrow();
    return issueDerivedLink(context, CALENDAR_LINK, { subjectId: id });
  });
}

/** The address works only while its owner could open that calendar in the app. */
export async function calendarSubscriber(request: AccessRequest): Promise<Subscriber> {
  const { link } = await linkHolder(CALENDAR_LINK)(request);
  const owner = await request.db
    .selectFrom('calendarFeeds as feed')
    .innerJoin('users', 'users.id', 'feed.userId')
    .leftJoin('agentProfiles as profile', 'profile.userId', 'users.id')
    .leftJoin('teamMembers as member', (join) =>
      join.onRef('member.userId', '=', 'users.id').on('member.leftAt', 'is', null),
    )
    .select(['users.id', 'role', 'feed.teamId'])
    .where('feed.id', '=', link.subjectId)
    .where('isSuspended', '=', false)
    .where((eb) =>
      eb('role', '<>', 'agent').or('profile.status', '=', 'verified').or('seat', '=', 'assistant'),
    )
    .where((eb) => eb('feed.teamId', 'is', null).or('feed.teamId', '=', eb.ref('member.teamId')))
    .executeTakeFirst();
  return owner ? { reader: owner, teamId: owner.teamId } : refuse(LINK_REVOKED);
}
