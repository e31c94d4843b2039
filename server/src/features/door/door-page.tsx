import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import type { Event } from '@open-house/contract/events/event';
import { formatPlace } from '@open-house/contract/listings/listing';
import { statusRefusal } from '@open-house/contract/visits/check-in-rules';
import type { VNode } from 'preact';
import { randomToken } from '../../access/codes';
import { param } from '../../access/rule';
import { findCaller } from '../../access/sessions';
import { SESSION_COOKIE } from '../../http/credentials';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import { Layout } from '../../pages/layout';
import { LinkButton, Notice, Person, Photo } from '../../pages/parts';
import { findAgent } from '../agents/find-agent';
import { loadEvent, type GuardedEvent } from '../events/access';
import { readEvent } from '../events/read-events';
import { proofRefusal } from '../visits/check-in';
import { findOwnVisit } from '../visits/owners';
import { claimBrowserVisits } from './claim';
import { findGuestLink, guestTokenFor, keepBrowserKey } from './guest-links';
import { signInAtDoor } from './sign-in-at-door';
import { readSignInForm, SIGN_IN_STYLES, SignInForm } from './sign-in-form';
import { issueTicket, readTicket, writeTicket } from './ticket';

const alreadyCheckedIn = (guestToken: string): string => `${links.guestVisit(guestToken)}?again`;

async function eventAtDoor(context: PageContext): Promise<GuardedEvent> {
  const event = await loadEvent(context, param(context, 'eventId'));
  const refusal = proofRefusal(event, { qrToken: param(context, 'qrToken') });
  return refusal ? refuse(refusal) : event;
}

function ClosedDoor({ event, reason }: { event: Event; reason: string }): VNode {
  const { listing, status } = event;
  return (
    <>
      <Notice tone="warning" title={reason}>
        {formatSpan(event, listing.timeZone)}
      </Notice>
      {status === 'scheduled' && <LinkButton href="?" label="Try again" />}
      {listing.status !== 'draft' && (
        <LinkButton kind="secondary" href={links.sharedListing(listing.id)} label="See this home" />
      )}
    </>
  );
}

export const doorPage: PageRoute = {
  path: links.door(':eventId', ':qrToken'),

  async show(context) {
    const { caller, form } = context;
    const { id, qrToken, hostId } = await eventAtDoor(context);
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
    const closed = form ? null : statusRefusal(event.status);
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
          {!closed && <p class="caption muted">{agencyNotice(listing.state)}</p>}
        </section>
        {closed ? (
          <ClosedDoor event={event} reason={closed.message} />
        ) : (
          <>
            {hasAccount ? (
              <LinkButton href={appCheckIn} label="Check in with my account" />
            ) : (
              <p class="small muted">
                Have an account? <a href={appCheckIn}>Check in with it</a>
              </p>
            )}
            <SignInForm ticket={writeTicket(issueTicket(context, id))} />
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
    // Someone who is signed in, and took the guest's way all the same.
    const token = context.response.request.cookies[SESSION_COOKIE];
    const account = await findCaller(context, { token });
    if (account) await claimBrowserVisits(context, account);
    return isRepeat ? alreadyCheckedIn(guestToken) : links.guestVisit(guestToken);
  },
};
