import { idsOf } from '../../db/any-of';
import { announce, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import type { Team } from './members';

const TOPICS = ['teams', 'accounts', 'listings', 'events', 'requests', 'closings'] as const;

/** A seat decides what every list shows. */
export async function announceTeam(context: Context, { members }: Team): Promise<void> {
  for (const topic of TOPICS) await announce(context, topic, idsOf(members));
}

/** Tells all of them but whoever acted. */
export async function tellMembers(
  context: Context,
  audience: Audience,
  news: Pick<Notice, 'title' | 'body' | 'aboutUserId'>,
): Promise<void> {
  const others = audience.filter((userId) => userId !== context.caller?.id);
  await notify(context, others, { type: 'team_changed', route: '/team', data: {}, ...news });
}
