import { refuse } from '@open-house/contract/core/errors';
import { ANOTHER_GUEST, links } from '@open-house/contract/core/links';
import { formatSpan, type Instant } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { EVENT_TYPES, eventStatusAt } from '@open-house/contract/events/event';
import { OWN_HOME, statusRefusal, WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import type { VNode } from 'preact';
import { isSameToken, randomToken } from '../../access/codes';
import { param } from '../../access/rule';
import { CoverPage } from '../../pages/cover-page';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import { LinkButton, Notice, Person } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';
import { doorAgentOf, readDoorForm } from '../door-questions/door-form';
import { loadEvent, type GuardedEvent } from '../events/access';
import { partOf } from '../parties/parties';
import { findOwnVisit } from '../visits/owners';
import { findGuestLink, guestTokenFor, keepBrowserKey, readBrowserKey } from './guest-links';
import { coverOf, Credit } from './home-parts';
import { questionsShownBy } from './question-fields';
import { readSetting } from './read-setting';
import { signInAtDoor } from './sign-in-at-door';
import { readSignInForm, SIGN_IN_STYLES, SignInForm } from './sign-in-form';
import { issueTicket, readTicket, writeTicket } from './ticket';

const alreadyCheckedIn = (guestToken: string): string => `${links.guestVisit(guestToken)}?again`;

async function eventAtDoor(context: PageContext): Promise<GuardedEvent> {
  const event = await loadEvent(context, param(context, 'eventId'));
  return isSameToken(param(context, 'qrToken'), event.qrToken) ? event : refuse(WRONG_CODE);
}

function ClosedDoor({
  event,
  reason,
  now,
}: {
  event: GuardedEvent;
  reason: string;
  now: Instant;
}): VNode {
  return (
    <>
      <Notice tone="warning" title={reason}>
        <WholeTimes>{formatSpan(event, event.timeZone)}</WholeTimes>
      </Notice>
      {eventStatusAt(event, now) === 'scheduled' && <LinkButton href="?" label="Try again" />}
      {event.isListingPublic && (
        <LinkButton
          kind="secondary"
          href={links.sharedListing(event.listingId)}
          label="See this home"
        />
      )}
    </>
  );
}

const appCheckInOf = ({ id, qrToken }: GuardedEvent): string =>
  `/check-in?eventId=${id}&qrToken=${qrToken}`;

/** Where this browser's guest or account finds the visit that they have made. */
async function findEarlierVisit(context: PageContext, event: GuardedEvent): Promise<string | null> {
  const { caller } = context;
  const guestToken = guestTokenFor(context, keepBrowserKey(context, randomToken()), event.id);
  if (readBrowserKey(context) && (await findGuestLink(context, guestToken)))
    return alreadyCheckedIn(guestToken);
  return caller && (await findOwnVisit(context, event.id, caller.id)) ? appCheckInOf(event) : null;
}

export const doorPage: PageRoute = {
  path: links.door(':eventId', ':qrToken'),

  async show(context) {
    const { caller, form, query, now } = context;
    const event = await eventAtDoor(context);
    const isExtra = ANOTHER_GUEST in query;
    // A form that was refused comes back whatever has happened since, so that nothing typed is lost.
    const earlier = !form && !isExtra && (await findEarlierVisit(context, event));
    if (earlier) return earlier;

    const [{ listing, host, brand }, doorForm] = await Promise.all([
      readSetting(context, event),
      readDoorForm(context, doorAgentOf(event)),
    ]);
    const refusal = partOf(event, caller, 'sell')
      ? OWN_HOME
      : statusRefusal(eventStatusAt(event, now));
    const closed = form ? null : refusal;
    const hasAccount = caller !== null && caller.role !== 'agent' && !isExtra;
    return (
      <CoverPage
        title={`Sign in at ${listing.address}`}
        eyebrow={closed ? EVENT_TYPES[event.type] : 'Welcome to'}
        brand={brand}
        styles={SIGN_IN_STYLES}
        {...coverOf(listing)}
      >
        <section class="stack" style="gap:8px" aria-label="Your host">
          {host && (
            <div class="row host">
              <Person {...host} detail={dotted('Your host', host.brokerage)} />
              <LinkButton kind="secondary" href={`tel:${host.phone}`} label="Call" />
            </div>
          )}
          <Credit listing={listing} />
          {!closed && <p class="caption muted">{agencyNotice(listing.state)}</p>}
        </section>
        {closed ? (
          <ClosedDoor event={event} reason={closed.message} now={now} />
        ) : (
          <>
            {hasAccount ? (
              <LinkButton href={appCheckInOf(event)} label="Check in with my account" />
            ) : (
              <p class="small muted">
                Have an account? <a href={appCheckInOf(event)}>Check in with it</a>
              </p>
            )}
            <SignInForm
              ticket={writeTicket(issueTicket(context, event.id))}
              state={listing.state}
              {...doorForm}
            />
          </>
        )}
      </CoverPage>
    );
  },

  async submit(context, form) {
    const [event, questions] = await Promise.all([
      eventAtDoor(context),
      questionsShownBy(context, form),
    ]);
    const { guestToken, isRepeat } = await signInAtDoor(context, event, {
      guest: readSignInForm(form, questions),
      ticket: readTicket(context, event.id, form.ticket),
      isExtra: ANOTHER_GUEST in context.query,
    });
    return isRepeat ? alreadyCheckedIn(guestToken) : links.guestVisit(guestToken);
  },
};
