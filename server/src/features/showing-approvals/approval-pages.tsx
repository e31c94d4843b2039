import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { formatMoment, formatSpan } from '@open-house/contract/core/time';
import {
  describeProgress,
  describeVisitor,
  UNCHECKED_AGENT,
  type SellersShowing,
} from '@open-house/contract/showing-approvals/sellers-showing';
import { chosenSlot } from '@open-house/contract/showings/endpoints';
import { REQUEST_CLOSED } from '@open-house/contract/showings/request-rules';
import type { VNode } from 'preact';
import { validate } from '../../http/read-request';
import { ActionButton, ActionRefusal, Folded } from '../../pages/action-button';
import { AgentCard } from '../../pages/brand';
import { ChoiceField, Form, FormContext, HiddenField } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { HomeHeading, LinkButton, Notice } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';
import { findBrandedAgent } from '../brands/branded-agent';
import { loadListing } from '../listings/load-listing';
import { linkPage, type LinkPageContext } from '../private-links/link-page';
import { SHOWING_APPROVALS } from '../showing-rules/approvers';
import { readFreeTimes } from '../showing-rules/free-times';
import { TIME_PICKER_STYLES, TimePicker } from '../showing-rules/time-picker';
import { confirm, decline, suggest } from '../showings/answers';
import { readSellersShowings } from './sellers-view';

async function loadWaiting(context: LinkPageContext, requestId?: string): Promise<SellersShowing> {
  const showings = await readSellersShowings(context, context.link.subjectId);
  return (
    showings.find(({ id, mayAnswer }) => mayAnswer && id === requestId) ?? refuse(REQUEST_CLOSED)
  );
}

function Question({ request, token }: { request: SellersShowing; token: string }): VNode {
  const {
    id: requestId,
    slots,
    showing,
    suggestion,
    listing: { timeZone },
  } = request;
  return (
    <article class="card">
      <div class="tight">
        <h2>{showing ? 'Can this showing move?' : 'Can your home be shown?'}</h2>
        <p>{describeVisitor(request)}</p>
        {request.isUnchecked && <p class="small muted">{UNCHECKED_AGENT}</p>}
        {showing && (
          <p class="small muted">
            It is booked for <WholeTimes>{formatSpan(showing, timeZone)}</WholeTimes>.
          </p>
        )}
      </div>
      {suggestion && (
        <Notice>
          <WholeTimes>{formatSpan(suggestion, timeZone)}</WholeTimes> was suggested, and waits for
          their answer.
        </Notice>
      )}
      <form method="post">
        <FormContext.Provider value={{ values: { requestId, slot: slots[0] } }}>
          <HiddenField name="requestId" />
          <ChoiceField
            name="slot"
            label="They ask for"
            options={slots.map((slot): [string, string] => [slot, formatMoment(slot, timeZone)])}
          />
        </FormContext.Provider>
        <button class="button primary">Approve</button>
      </form>
      <Folded label="No time works?">
        <LinkButton
          kind="secondary"
          href={`${links.showingApprovals(token)}/${requestId}`}
          label="Suggest another time"
        />
        <ActionButton label="Decline" fields={{ requestId, action: 'decline' }} />
      </Folded>
    </article>
  );
}

export const approvalsPage = linkPage(SHOWING_APPROVALS, {
  async show(context) {
    const { subjectId, token, issuerId } = context.link;
    const listing = await loadListing(context, subjectId);
    const requests = await readSellersShowings(context, subjectId);
    const agent = await findBrandedAgent(context, issuerId);
    const waiting = requests.filter(({ mayAnswer }) => mayAnswer);
    return (
      <Layout title={`Showings at ${listing.address}`} color={agent?.color}>
        <h1>Your showings</h1>
        <HomeHeading home={listing} />
        <ActionRefusal />
        {waiting.length === 0 && <Notice>Nothing waits for your answer.</Notice>}
        {waiting.map((request) => (
          <Question request={request} token={token} />
        ))}
        {requests.some(({ showing }) => showing) && <h2>Booked</h2>}
        {requests.map(
          (request) =>
            request.showing && (
              <article class="card">
                <div>
                  <b>
                    <WholeTimes>{formatSpan(request.showing, listing.timeZone)}</WholeTimes>
                  </b>
                  <p class="small muted">{describeVisitor(request)}</p>
                  <p class="small">{describeProgress(request)}</p>
                </div>
              </article>
            ),
        )}
        {agent && <AgentCard agent={agent} role="Your agent" />}
      </Layout>
    );
  },

  async submit(context, form) {
    const request = await loadWaiting(context, form.requestId);
    if (form.action === 'decline') await decline(context, request, {});
    else await confirm(context, request, validate(chosenSlot, form));
    return links.showingApprovals(context.link.token);
  },
});

export const suggestionPage = linkPage(SHOWING_APPROVALS, {
  subpath: '/:requestId',

  async show(context) {
    const request = await loadWaiting(context, context.params.requestId);
    const { listing, eventId } = request;
    const times = await readFreeTimes(context, listing, { exceptEventId: eventId });
    const agent = await findBrandedAgent(context, context.link.issuerId);
    return (
      <Layout title="Suggest another time" color={agent?.color} styles={TIME_PICKER_STYLES}>
        <h1>Suggest another time</h1>
        <HomeHeading home={listing} detail={describeVisitor(request)} />
        <Form submitLabel="Send suggestion">
          <TimePicker times={times} timeZone={listing.timeZone} />
        </Form>
        <LinkButton
          kind="quiet"
          href={links.showingApprovals(context.link.token)}
          label="Back to your showings"
        />
      </Layout>
    );
  },

  async submit(context, form) {
    await suggest(
      context,
      await loadWaiting(context, context.params.requestId),
      validate(chosenSlot, form),
    );
    return links.showingApprovals(context.link.token);
  },
});
