// Anyone can sign up with someone else's email. When its owner takes the account over, whatever
// the first person linked to it must stop until the owner says that it is theirs.
import type { PausedLink } from '@open-house/contract/accounts/paused-link';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { lockOwnAccount, type Named } from '../../access/users';
import { emit, on, type Subscription } from '../../domain-events';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { accountReclaimed, pausedLinkAnswered } from './domain-events';

interface EndedLink extends Omit<PausedLink, 'id'> {
  /** What `resume` needs, such as an id. */
  subject: string;
  /** Someone whom the words name. The link goes when their account does. */
  aboutUserId?: string;
}

interface PausableLink {
  kind: string;
  /** Ends the account's links of this kind outright, so that no read has to know of pauses. */
  pause: (context: Context, user: Named) => Promise<EndedLink[]>;
  /** Makes one again, or refuses with `LINK_CANNOT_RESUME`. */
  resume?: (context: Context, user: Named, subject: string) => Promise<void>;
  /** For a link whose ending cannot be undone, and so waits for the owner's answer. */
  remove?: (context: Context, user: Named, subject: string) => Promise<void>;
}

/** The subscriptions that put a feature's link on the screen of paused links. */
export function pausableLink({ kind, pause, resume, remove }: PausableLink): Subscription[] {
  return [
    on(accountReclaimed, async (context, { user }) => {
      for (const link of await pause(context, user)) {
        await context.db
          .insertInto('pausedLinks')
          .values({ ...link, kind, userId: user.id })
          .execute();
      }
    }),
    on(pausedLinkAnswered, async (context, link) => {
      if (link.kind === kind)
        await (link.keep ? resume : remove)?.(context, link.user, link.subject);
    }),
  ];
}

export function readPausedLinks({ db, caller }: Context & SignedIn): Promise<PausedLink[]> {
  return db
    .selectFrom('pausedLinks')
    .select(['id', 'title', 'detail'])
    .where('userId', '=', caller.id)
    .orderBy('kind')
    .orderBy('title')
    .execute();
}

type PausedLinkGrant = SignedIn & { linkId: string };

export async function pausedLinkOwner(request: AccessRequest): Promise<PausedLinkGrant> {
  const { caller } = signedIn(request);
  const linkId = param(request, 'pausedLinkId');
  const links = await readPausedLinks({ ...request, caller });
  return links.some(({ id }) => id === linkId) ? { caller, linkId } : refuse(NOT_FOUND);
}

export function answerPausedLink(
  request: Context & PausedLinkGrant & { input: { keep: boolean } },
): Promise<void> {
  return atomically(request, async (context) => {
    const user = await lockOwnAccount(context);
    const link = await context.db
      .deleteFrom('pausedLinks')
      .where('id', '=', context.linkId)
      .returning(['kind', 'subject'])
      .executeTakeFirst();
    if (!link) refuse(NOT_FOUND);
    await emit(context, pausedLinkAnswered, { user, ...link, ...context.input });
    await announce(context, 'accounts', [user.id]);
  });
}
