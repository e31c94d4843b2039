import { ANOTHER_GUEST, links } from '@open-house/contract/core/links';
import { ALREADY_CHECKED_IN } from '@open-house/contract/visits/check-in-rules';
import { lookUp } from '../../db/look-up';
import { CoverPage } from '../../pages/cover-page';
import { loadEvent } from '../events/access';
import { FEEDBACK_STYLES } from '../feedback/opinion-fields';
import { GUEST_VISIT } from '../guest-emails/mailed-links';
import { linkPage, type LinkPageContext } from '../private-links/link-page';
import { feedbackOf } from '../visits/feedback-of';
import { findHeldPage, isFromThisBrowser, loadGuestLink } from './guest-links';
import { callNotice } from '../offer-calls/call-notice';
import { alerts } from './guest-sections/alerts';
import { answers } from './guest-sections/answers';
import { documents } from './guest-sections/documents';
import { confirmation, mailMe } from './guest-sections/email';
import { feedback } from './guest-sections/feedback';
import { home, host } from './guest-sections/home';
import { askHost, messages } from './guest-sections/messages';
import type { GuestContext, GuestSection } from './guest-sections/section';
import { companions, identity, keeping } from './guest-sections/whose-page';
import { coverOf, ROOMS_STYLES } from './home-parts';
import { movePage, OfferToMove } from './move-page';
import { readSetting } from './read-setting';
import type { GuestLink } from './tables';

/** What a guest's page shows, in order. */
const SECTIONS: GuestSection[] = [
  identity,
  confirmation,
  { name: 'offer-call', show: callNotice },
  alerts,
  answers,
  messages,
  home,
  host,
  documents,
  mailMe,
  feedback,
  askHost,
  keeping,
  companions,
];

// Far down a page, a pinned button would cover its form's first question as that came into view.
const UNPINNED = '.pinned{position:static}';

const findVisit = lookUp((wanted, db) =>
  db
    .selectFrom('visits')
    .selectAll()
    .select(feedbackOf('visits.id').as('feedback'))
    .where('id', '=', wanted),
);

async function loadGuest(context: LinkPageContext, guestLink: GuestLink): Promise<GuestContext> {
  const [event, visit] = await Promise.all([
    loadEvent(context, guestLink.eventId),
    guestLink.visitId ? findVisit(context, guestLink.visitId) : undefined,
  ]);
  const setting = await readSetting(context, event);
  return {
    guestLink,
    event,
    visit,
    path: links.guestVisit(context.link.token),
    ...setting,
    ...context,
  };
}

/** A guest's private link to their visit. */
export const guestPage = linkPage(GUEST_VISIT, {
  async show(request) {
    const guestLink = await findHeldPage(request, request.link);
    if (!guestLink) return <OfferToMove />;
    const context = await loadGuest(request, guestLink);
    const { listing, brand, query } = context;
    const sections = await Promise.all(
      SECTIONS.map(async ({ name, show }) => {
        const content = await show(context);
        return (
          content && (
            <div id={name} class="stack">
              {content}
            </div>
          )
        );
      }),
    );
    return (
      <CoverPage
        title={`Your visit to ${listing.address}`}
        eyebrow={'again' in query ? ALREADY_CHECKED_IN.message : "You're checked in"}
        brand={brand}
        styles={FEEDBACK_STYLES + ROOMS_STYLES + UNPINNED}
        isTall
        {...coverOf(listing)}
      >
        {sections}
      </CoverPage>
    );
  },

  async submit(request, form) {
    const guestLink = await findHeldPage(request, request.link);
    if (!guestLink) return movePage(request);
    const context = await loadGuest(request, guestLink);
    const { name, submit } = SECTIONS.find((section) => section.name === form.form) ?? feedback;
    await submit?.(context, form);
    return `${context.path}?done=${name}#${name}`;
  },
});

/** Back to the door, for the browser that came through it. Any other must find the code there. */
export const anotherGuestPage = linkPage(GUEST_VISIT, {
  subpath: `/${ANOTHER_GUEST}`,
  async show(request) {
    const guestLink = await loadGuestLink(request, request.link);
    const event = await loadEvent(request, guestLink.eventId);
    return isFromThisBrowser(request, guestLink)
      ? links.doorForAnother(event.id, event.qrToken)
      : links.doorCode();
  },
});
