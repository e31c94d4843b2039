import { ANOTHER_GUEST, links } from '@open-house/contract/core/links';
import { eventStatusAt } from '@open-house/contract/events/event';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { LinkButton } from '../../../pages/parts';
import { isFromThisBrowser } from '../guest-links';
import { readBrowserVisits } from '../browser-visits';
import type { GuestSection } from './section';

export const identity: GuestSection = {
  name: 'you',
  show(context) {
    const { visit, event, now, path, guestLink } = context;
    if (!visit) return null;
    const mayAdd = eventStatusAt(event, now) === 'live' && isFromThisBrowser(context, guestLink);
    return (
      <p class="muted">
        {visit.anonCode ? 'The host and the seller know you only as ' : 'You signed in as '}
        <b class="whole">
          {visit.anonCode ? anonymousLabel(visit.anonCode) : (visit.guestName ?? 'a guest')}
        </b>
        . {mayAdd && <a href={`${path}/${ANOTHER_GUEST}`}>Sign in someone else</a>}
      </p>
    );
  },
};

export const keeping: GuestSection = {
  name: 'keep',
  show({ guestLink, link, publicUrl, path }) {
    if (!guestLink.browserHash)
      return <LinkButton kind="secondary" href="/buyer/history" label="Open My history" />;
    return (
      <div class="card">
        <h2>Keep this page</h2>
        <p class="small muted">
          This link is yours alone. Bookmark it to change your feedback, and to see when this home
          gets an offer.
        </p>
        <a class="notice neutral small" href={path}>
          {publicUrl + path}
        </a>
        <LinkButton
          kind="secondary"
          href={`/claim-visit?guestToken=${link.token}`}
          label="Add this visit to my account"
        />
      </div>
    );
  },
};

/** By number, since a code never stands beside a name. */
export const companions: GuestSection = {
  name: 'companions',
  async show(context) {
    const { event, link, guestLink } = context;
    if (!isFromThisBrowser(context, guestLink)) return null;
    const here = (await readBrowserVisits(context))
      .filter(({ eventId }) => eventId === event.id)
      .reverse();
    if (here.length < 2) return null;
    return (
      <>
        {here.map(
          ({ guestToken }, index) =>
            guestToken !== link.token && (
              <a class="card" href={links.guestVisit(guestToken)}>
                <b>Guest {index + 1} on this phone</b>
              </a>
            ),
        )}
      </>
    );
  },
};
