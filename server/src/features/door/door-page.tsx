import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import type { Event } from '@open-house/contract/events/event';
import { formatPlace } from '@open-house/contract/listings/listing';
import { OWN_HOME, statusRefusal, WRONG_CODE } from '@open-house/contract/visits/check-in-rules';
import type { VNode } from 'preact';
import { isSameToken, randomToken } from '../../access/codes';
import { param } from '../../access/rule';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import { Layout } from '../../pages/layout';
import { LinkButton, Notice, Person, Photo } from '../../pages/parts';
import { findAgent } from '../agents/find-agent';
import { loadEvent, type GuardedEvent } from '../events/access';
import { readEvent } from '../events/read-events';
import { partOf } from '../parties/parties';
import { findOwnVisit } from '../visits/owners';
import { findGuestLink, guestTokenFor, keepBrowserKey } from './guest-links';
import { Credit } from './home-parts';
import { signInAtDoor } from './sign-in-at-door';
import { readSignInForm, SIGN_IN_STYLES, SignInForm } from './sign-in-form';
import { issueTicket, readTicket, writeTicket } from './ticket';

const alreadyCheckedIn = (guestToken: string): string => `${links.guestVisit(guestToken)}?again`;

async function eventAtDoor(context: PageContext): Promise<GuardedEvent> {
  const event = await loadEvent(context, param(context, 'eventId'));
  return isSameToken(param(context, 'qrToken'), event.qrToken) ? event : refuse(WRONG_CODE);
}

interface ClosedDoorProps {
  event: Event;
  reason: string;
  isListingPublic: boolean;
}

function ClosedDoor({ event, reason, isListingPublic }: ClosedDoorProps): VNode {
  const { listing, status } = event;
  return (
    <>
      <Notice tone="warning" title={reason}>
        {formatSpan(event, listing.timeZone)}
      </Notice>
      {status === 'scheduled' && <LinkButton href="?" label="Try again" />}
      {isListingPublic && (
        <LinkButton kind="secondary" href={links.sharedListing(listing.id)} label="See this home" />
      )}
    </>
  );
}

export const doorPage: PageRoute = {
  path: links.door(':eventId', ':qrToken'),

  async show(context) {
    const { caller, form } = context;
    const { id, qrToken, hostId, parties, listedBy, isListingPublic } = await eventAtDoor(context);
    const appCheckIn = `/check-in?eventId=${id}&qrToken=${qrToken}`;
    // A form that was refused comes back whatever has happened since, so that nothing typed is lost.
    if (!form) {
      const guestToken = guestTokenFor(context, keepBrowserKey(context, randomToken()), id);
      if (await findGuestLink(context, guestToken)) return alreadyCheckedIn(guestToken);
      if (caller && (await findOwnVisit(context, id, caller.id))) return appCheckIn;
    }

    const [event, host] = await Promise.all([
      readEvent(context, id, null),
      findAgent(context, hostId),
    ]);
    const { listing } = event;
    const refusal = partOf({ parties }, caller, 'sell') ? OWN_HOME : statusRefusal(event.status);
    const closed = form ? null : refusal;
    const hasAccount = caller !== null && caller.role !== 'agent';
    return (
      <Layout title={`Sign in at ${listing.address}`} styles={SIGN_IN_STYLES}>
        <Photo photoId={listing.coverPhotoId} shape="banner" />
        <header class="tight">
          <h1 class="title">{closed ? listing.address : `Welcome to ${listing.address}`}</h1>
          <p class="small muted">{dotted(formatPlace(listing), formatMoney(listing.price))}</p>
        </header>
        <section class="card" aria-label="Your host">
          {host && <Person {...host} detail={dotted('Your host', host.brokerage)} />}
          <Credit listedBy={listedBy} />
          {!closed && <p class="caption muted">{agencyNotice(listing.state)}</p>}
        </section>
        {closed ? (
          <ClosedDoor event={event} reason={closed.message} isListingPublic={isListingPublic} />
        ) : (
          <>
            {hasAccount ? (
              <LinkButton href={appCheckIn} label="Check in with my account" />
            ) : (
              <p class="small muted">
                Have an account? <a href={appCheckIn}>Check in with it</a>
              </p>
            )}
            <SignInForm ticket={writeTicket(issueTicket(context, id))} state={listing.state} />
          </>
        )}
      </Layout>
    );
  },

  async submit(context, form) {
    const event = await eventAtDoor(context);
    const guest = readSignInForm(form);
    const ticket = readTicket(context, event.id, form.ticket);
    const { guestToken, isRepeat } = await signInAtDoor(context, event, ticket, guest);
    return isRepeat ? alreadyCheckedIn(guestToken) : links.guestVisit(guestToken);
  },
};
