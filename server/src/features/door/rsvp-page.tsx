import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { EVENT_STATUSES, isOpen } from '@open-house/contract/events/event';
import { closedRefusal } from '@open-house/contract/events/event-rules';
import { rsvpRefusal } from '@open-house/contract/rsvps/rsvp-rules';
import { AgentCard } from '../../pages/brand';
import { CoverPage } from '../../pages/cover-page';
import { Form } from '../../pages/form';
import { Notice } from '../../pages/parts';
import { loadEvent } from '../events/access';
import { readEvent } from '../events/read-events';
import { findMailedTo } from '../guest-emails/guest-emails';
import { GUEST_RSVP } from '../guest-emails/mailed-links';
import type { GuestEmail } from '../guest-emails/tables';
import { linkPage, type LinkPageContext } from '../private-links/link-page';
import { answerAsGuest, isGuestGoing } from '../rsvps/guest-rsvps';
import { EventCard, HomeAtAGlance } from './event-card';
import { TILE_STYLES } from './event-tile';
import { coverOf, ROOMS_STYLES } from './home-parts';
import { readSetting } from './read-setting';

const guestOf = async (context: LinkPageContext): Promise<GuestEmail> =>
  (await findMailedTo(context, context.link)) ?? refuse(NOT_FOUND);

/** Where someone who gave only an email confirms their RSVP, or gives the place back. */
export const rsvpPage = linkPage(GUEST_RSVP, {
  async show(context) {
    const guest = await guestOf(context);
    const guarded = await loadEvent(context, guest.subjectId);
    const [event, isGoing, { listing, host, brand }] = await Promise.all([
      readEvent(context, guarded.id, null),
      isGuestGoing(context, guest),
      readSetting(context, guarded),
    ]);
    const problem = isGoing ? closedRefusal(event, context.now) : rsvpRefusal(event, context.now);
    const answer = isGoing ? "You're going" : 'Your RSVP';
    return (
      <CoverPage
        title={`Your RSVP for ${listing.address}`}
        eyebrow={isOpen(event) ? answer : EVENT_STATUSES[event.status]}
        brand={brand}
        styles={TILE_STYLES + ROOMS_STYLES}
        {...coverOf(listing)}
      >
        <EventCard event={event} />
        {problem && <Notice tone="warning">{problem.message}</Notice>}
        {!problem && !isGoing && (
          <Form name="confirm" submitLabel="Confirm my RSVP">
            <p class="muted">No place is held for you until you confirm.</p>
          </Form>
        )}
        {!problem && isGoing && (
          <>
            <Notice tone="positive" title="Your place is held">
              {guest.address
                ? "We'll email a reminder, and any change of plan."
                : 'Look here for any change of plan.'}
            </Notice>
            <Form name="cancel" submitLabel="Cancel my RSVP" isQuiet />
          </>
        )}
        <HomeAtAGlance listing={listing} />
        {host && <AgentCard agent={host} role="Your host" />}
      </CoverPage>
    );
  },

  async submit(context, form) {
    await answerAsGuest(context, await guestOf(context), form.form !== 'cancel');
    return links.guestRsvp(context.link.token);
  },
});
