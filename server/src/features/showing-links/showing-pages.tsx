import { links } from '@open-house/contract/core/links';
import { headlineAt } from '@open-house/contract/showings/display-status';
import { chosenSlot, showingsApi } from '@open-house/contract/showings/endpoints';
import { timesOf } from '@open-house/contract/showings/showing-request';
import { rateLimit } from '../../access/rate-limit';
import { validate } from '../../http/read-request';
import { AgentCard } from '../../pages/brand';
import { Form, type FormValues } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { HomeHeading, LinkButton, Notice } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';
import { findBrandedAgent, type BrandedAgent } from '../brands/branded-agent';
import { lookAtCode } from '../entry-codes/looks';
import { FEEDBACK_STYLES, readOpinions } from '../feedback/opinion-fields';
import { withheldIf } from '../listings/withheld';
import { whoMay } from '../parties/parties';
import { linkPage, type LinkPageContext } from '../private-links/link-page';
import { giveFeedback } from '../showing-feedback/give-feedback';
import { readFreeTimes } from '../showing-rules/free-times';
import { TIME_PICKER_STYLES, TimePicker } from '../showing-rules/time-picker';
import { SHOWING_LINK } from '../showings/agent-link';
import { updateRequest } from '../showings/change-request';
import { loadRequest, type GuardedRequest } from '../showings/read-requests';
import { REQUESTS } from '../showings/request-showing';
import { accept, move, reportOutcome, sayLate, withdraw } from '../showings/steps';
import { wayToOffer } from './offer-pages';
import { Actions, feedbackOrRefusal, gettingIn, Updates } from './showing-parts';

function act(
  context: LinkPageContext,
  request: GuardedRequest,
  form: FormValues,
): Promise<unknown> {
  switch (form.action) {
    case 'accept':
      return accept(context, request, validate(chosenSlot, form));
    case 'late':
      return sayLate(context, request, validate(showingsApi.sayLate.input, form));
    case 'report':
      return reportOutcome(context, request, validate(showingsApi.reportOutcome.input, form));
    case 'cancel':
      return withdraw(context, request);
    case 'mute':
      return updateRequest(context, request, { sendTo: null });
    default:
      return giveFeedback(context, request, readOpinions(form));
  }
}

async function loadForChange(context: LinkPageContext): Promise<GuardedRequest> {
  await rateLimit(context, REQUESTS, context.link.id);
  return loadRequest(context, context.link.subjectId);
}

const findLead = (
  context: LinkPageContext,
  request: GuardedRequest,
): Promise<BrandedAgent | null> => findBrandedAgent(context, whoMay(request, 'lead')[0] ?? null);

export const showingPage = linkPage(SHOWING_LINK, {
  async show(context) {
    const request = await loadRequest(context, context.link.subjectId);
    const listing = withheldIf(request.isWithheld, request.listing);
    const lead = await findLead(context, request);
    return (
      <Layout
        title={`Your showing at ${listing.address}`}
        color={lead?.color}
        styles={FEEDBACK_STYLES}
      >
        <header class="tight">
          <h1>{headlineAt(request, context.now)}</h1>
          <b>
            <WholeTimes>{timesOf(request).join(' or ')}</WholeTimes>
          </b>
        </header>
        <HomeHeading home={listing} />
        {await feedbackOrRefusal(context, request)}
        <Updates request={request} />
        {await gettingIn(context, request)}
        <Actions request={request} context={context} />
        {await wayToOffer(context, request)}
        {lead && <AgentCard agent={lead} role="Listing agent" />}
        <p class="small muted">
          This link is yours alone.{' '}
          {request.sendTo
            ? 'It is in each message that we send you.'
            : 'We send you no messages, so bookmark it.'}
        </p>
      </Layout>
    );
  },

  async submit(context, form) {
    const request = await loadForChange(context);
    const page = links.showing(context.link.token);
    if (form.action === 'look')
      return `${page}?look=${(await lookAtCode(context, request)).lookId}`;
    await act(context, request, form);
    return page;
  },
});

export const movePage = linkPage(SHOWING_LINK, {
  subpath: '/move',

  async show(context) {
    const request = await loadRequest(context, context.link.subjectId);
    const { listing, eventId } = request;
    const times = await readFreeTimes(context, listing, { exceptEventId: eventId });
    const lead = await findLead(context, request);
    return (
      <Layout title="Change the time" color={lead?.color} styles={TIME_PICKER_STYLES}>
        <h1>Change the time</h1>
        <HomeHeading home={withheldIf(request.isWithheld, listing)} />
        {eventId && <Notice>You keep your present time until the new one is approved.</Notice>}
        <Form submitLabel="Request this time">
          <TimePicker times={times} timeZone={listing.timeZone} />
        </Form>
        <LinkButton
          kind="quiet"
          href={links.showing(context.link.token)}
          label="Back to your showing"
        />
      </Layout>
    );
  },

  async submit(context, form) {
    const { slot } = validate(chosenSlot, form);
    await move(context, await loadForChange(context), { slots: [slot] });
    return links.showing(context.link.token);
  },
});
