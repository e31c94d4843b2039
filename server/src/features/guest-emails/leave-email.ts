import { refuse } from '@open-house/contract/core/errors';
import { DAY, HOUR } from '@open-house/contract/core/time';
import { NO_EMAIL_HERE } from '@open-house/contract/guest-emails/mailbox';
import { isWithinLimit, rateLimit, type RateLimit } from '../../access/rate-limit';
import { AHEAD_OF_ALL, enqueue } from '../../jobs/job';
import { canSend } from '../../senders/send-message';
import { atomically, type Context } from '../../services';
import { derivedToken, issueLink } from '../private-links/issue-link';
import type { LinkNews } from '../private-links/send-news';
import { guestEmailDelivery } from './email-guests';
import { pagePurposeOf, STOP_EMAILS } from './mailed-links';
import type { GuestEmail } from './tables';

/** From one network address, which a whole crowd shares on the home's Wi-Fi. */
const ADDRESSES_LEFT: RateLimit = { name: 'guest-email', tries: 400, per: HOUR };
const FIRST_MESSAGES: RateLimit = { name: 'unconfirmed-email', tries: 5, per: DAY };

const IF_NOT_YOU = "If you didn't ask for this, ignore it. Nothing more will come.";

// Nobody has proved the address yet, so these hold no word that anyone typed.
const ABOUT_A_VISIT: LinkNews = {
  title: 'Your page from the open house',
  body: `Here is your page, with the home, its host and your feedback. Confirm your address there to hear if the home gets an offer. ${IF_NOT_YOU}`,
};
const ABOUT_AN_RSVP: LinkNews = {
  title: 'Confirm your RSVP to the open house',
  body: `Your place is held once you confirm it on your page. ${IF_NOT_YOU}`,
};

/** Big providers deliver "a.nn+1@" to "ann@". */
const inboxOf = (address: string): string => address.replace(/\+[^@]*|\./g, '');

type Leaving = Pick<GuestEmail, 'subjectId' | 'listingId' | 'visitId'> & { address: string };

/**
 * Mails a guest their page, where they can confirm the address. Past an inbox's limit it sends
 * nothing and says nothing, since a refusal would tell a host that someone had left that address.
 */
export async function leaveEmail(
  request: Context & { ip: string },
  leaving: Leaving,
): Promise<void> {
  if (!canSend(request, 'email')) refuse(NO_EMAIL_HERE);
  await rateLimit(request, ADDRESSES_LEFT, request.ip);
  const maySend = await isWithinLimit(request, FIRST_MESSAGES, inboxOf(leaving.address));
  await atomically(request, async (context) => {
    const leftAt = context.now;
    const email = await context.db
      .insertInto('guestEmails')
      .values({ ...leaving, leftAt })
      .onConflict((conflict) => conflict.columns(['subjectId', 'address']).doUpdateSet({ leftAt }))
      .returningAll()
      .executeTakeFirstOrThrow();
    for (const [purpose, subjectId] of [
      [pagePurposeOf(email), email.subjectId],
      [STOP_EMAILS, email.id],
    ] as const)
      await issueLink(context, purpose, {
        subjectId,
        token: derivedToken(context, purpose, email.id),
      });
    const news = email.visitId ? ABOUT_A_VISIT : ABOUT_AN_RSVP;
    if (maySend)
      await enqueue(context, guestEmailDelivery, { guestEmailId: email.id, ...news }, AHEAD_OF_ALL);
  });
}
