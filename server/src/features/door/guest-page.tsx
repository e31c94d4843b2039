import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { formatMoment, later } from '@open-house/contract/core/time';
import { NOT_CHECKED_IN, opinions } from '@open-house/contract/feedback/feedback';
import { OFFER_ALERT_REACH } from '@open-house/contract/offer-alerts/offer-alert';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { ALREADY_CHECKED_IN } from '@open-house/contract/visits/check-in-rules';
import type { VNode } from 'preact';
import { validate } from '../../http/read-request';
import { Layout } from '../../pages/layout';
import { HomeHeading, LinkButton, Notice } from '../../pages/parts';
import { loadEvent } from '../events/access';
import { readEvent } from '../events/read-events';
import { feedbackOf } from '../visits/feedback-of';
import { saveFeedback } from '../feedback/save-feedback';
import { linkPage } from '../private-links/link-page';
import { FEEDBACK_STYLES, FeedbackSection } from './feedback-form';
import { GUEST_VISIT, loadGuestLink } from './guest-links';

const MOST_ALERTS_SHOWN = 10;

const MOVED_TO_ACCOUNT = {
  ...NOT_CHECKED_IN,
  message: 'This visit has moved to your account. Copy your comment, and send it from My history.',
};

function KeepThisVisit({ guestToken, url }: { guestToken: string; url: string }): VNode {
  return (
    <section class="card">
      <h2>Keep this page</h2>
      <p class="small muted">
        This link is yours alone. Bookmark it to change your feedback, and to see when this home
        gets an offer.
      </p>
      <a class="small" href={url}>
        {url}
      </a>
      <LinkButton
        kind="secondary"
        href={`/claim-visit?guestToken=${guestToken}`}
        label="Add this visit to my account"
      />
    </section>
  );
}

/** A guest's private link to their visit. */
export const guestPage = linkPage(GUEST_VISIT, {
  async show(context) {
    const { db, now, query, form, publicUrl } = context;
    const { eventId, visitId, checkedInAt, browserHash } = await loadGuestLink(
      context,
      context.link,
    );
    const { listing } = await readEvent(context, eventId, null);
    const visit = await db
      .selectFrom('visits')
      .select(['anonCode', feedbackOf('visits.id').as('feedback')])
      .where('id', '=', visitId)
      .executeTakeFirst();
    const alerts = await db
      .selectFrom('offerAlerts')
      .select(['message', 'sentAt'])
      .where('listingId', '=', listing.id)
      .where('sentAt', '>=', checkedInAt)
      .where('sentAt', '<=', later(checkedInAt, OFFER_ALERT_REACH))
      .orderBy('sentAt', 'desc')
      .limit(MOST_ALERTS_SHOWN)
      .execute();

    const guestToken = context.link.token;
    const title = 'again' in query ? ALREADY_CHECKED_IN.message : "You're checked in";
    return (
      <Layout title={`Your visit to ${listing.address}`} styles={FEEDBACK_STYLES}>
        <header class="tight" style="margin-top:16px">
          <h1>{title}</h1>
          {visit?.anonCode && (
            <p class="muted">
              The host and the seller know you only as{' '}
              <b style="white-space:nowrap">{anonymousLabel(visit.anonCode)}</b>.
            </p>
          )}
        </header>
        <a class="card" href={links.sharedListing(listing.id)}>
          <HomeHeading home={listing} detail={formatMoment(checkedInAt, listing.timeZone)} />
        </a>
        {alerts.map(({ message, sentAt }) => (
          <Notice tone="warning" title="An offer was made">
            {message}
            <br />
            <span class="caption">{formatMoment(sentAt, listing.timeZone)}</span>
          </Notice>
        ))}
        {(visit ?? form) && (
          <FeedbackSection
            feedback={visit?.feedback ?? null}
            isAnonymous={Boolean(visit?.anonCode)}
            now={now}
          />
        )}
        {browserHash ? (
          <KeepThisVisit guestToken={guestToken} url={publicUrl + links.guestVisit(guestToken)} />
        ) : (
          <LinkButton kind="secondary" href="/buyer/history" label="Open My history" />
        )}
      </Layout>
    );
  },

  async submit(context, form) {
    const { eventId, visitId } = await loadGuestLink(context, context.link);
    await saveFeedback(context, {
      event: await loadEvent(context, eventId),
      visitId: visitId ?? refuse(MOVED_TO_ACCOUNT),
      opinions: validate(opinions, form),
      writtenAt: context.now,
    });
    return links.guestVisit(context.link.token);
  },
});
