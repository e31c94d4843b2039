import { isSeenBy } from '@open-house/contract/closings/step';
import { sideOf } from '@open-house/contract/closings/roles';
import { emit } from '../../domain-events';
import { distinctUsers } from '../../live/announce';
import type { Context } from '../../services';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import { rightsIn } from '../parties/closing-parties';
import { newsTold, type News } from './domain-events';
import { followersOf, type GuardedClosing } from './guarded-closing';

function isFor(userId: string, { closing, step, only }: News): boolean {
  const rights = rightsIn(closing, { id: userId });
  if (!rights || (step && !isSeenBy(sideOf(rights.yourRole), step))) return false;
  if (only === 'keepers') return rights.mayKeep;
  if (only === 'owner') return rights.yourRole === step?.owner;
  return !only || only === sideOf(rights.yourRole);
}

function noticesOf(news: News): AddressedNotice[] {
  const { closing, type = 'closing_changed', title, body, aboutUserId } = news;
  const route = `/closings/${closing.id}`;
  const data = { listingId: closing.listingId };
  return distinctUsers(followersOf(closing))
    .filter((userId) => isFor(userId, news))
    .map((userId) => ({ userId, type, title, body, aboutUserId, route, data }));
}

/** Whoever made the change is not told of it. */
export async function tellEach(context: Context, news: News[]): Promise<void> {
  await notifyEach(
    context,
    news.flatMap(noticesOf).filter(({ userId }) => userId !== context.caller?.id),
  );
  await emit(context, newsTold, news);
}

export function tell(
  context: Context,
  closing: GuardedClosing,
  news: Omit<News, 'closing'>,
): Promise<void> {
  return tellEach(context, [{ ...news, closing }]);
}
