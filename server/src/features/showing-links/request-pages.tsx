// An agent with no account asks for a showing: who they are, a code, a time.
import { oneTimeCode } from '@open-house/contract/accounts/credentials';
import { formatEmailOrPhone, isEmail } from '@open-house/contract/core/email-or-phone';
import { refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { chosenSlot, showingsApi } from '@open-house/contract/showings/endpoints';
import type { ComponentChildren, VNode } from 'preact';
import { object } from 'yup';
import { rateLimit } from '../../access/rate-limit';
import { validate } from '../../http/read-request';
import { AgentCard } from '../../pages/brand';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import { ChoiceField, Form, TextField, type FormValues } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { HomeHeading, LinkButton, Notice } from '../../pages/parts';
import { redeemCode, sendCode } from '../accounts/one-time-codes';
import { findBrandedAgent, type BrandedAgent } from '../brands/branded-agent';
import { listingViewer } from '../listings/access';
import type { GuardedListing } from '../listings/load-listing';
import { refuseIfNobodyAnswers } from '../listings/takes-requests';
import { readFreeTimes } from '../showing-rules/free-times';
import { TIME_PICKER_STYLES, TimePicker } from '../showing-rules/time-picker';
import { issueShowingLink } from '../showings/agent-link';
import { REQUESTS, requestShowing } from '../showings/request-showing';
import { addressWithTicket, agentDetails, pathOf, readTicket, type Ticket } from './ticket';

const CHANNELS = { sms: 'Text', email: 'Email' };

const codeInput = object({ code: oneTimeCode });
const timeInput = chosenSlot.concat(showingsApi.request.input.pick(['note']));

const codeUseOf = (to: string): Parameters<typeof sendCode>[1] => ({
  to,
  purpose: isEmail(to) ? 'showingByEmail' : 'showingByText',
});

type Home = GuardedListing & { lead: BrandedAgent | null };

async function loadHome(context: PageContext): Promise<Home> {
  const { listing } = await listingViewer(context);
  if (!isOnMarket(listing.status)) refuse(OFF_THE_MARKET);
  refuseIfNobodyAnswers(listing);
  return { ...listing, lead: await findBrandedAgent(context, listing.agentId) };
}

function Step({
  title,
  home,
  children,
}: {
  title: string;
  home: Home;
  children: ComponentChildren;
}): VNode {
  return (
    <Layout title={`Show ${home.address}`} color={home.lead?.color} styles={TIME_PICKER_STYLES}>
      <h1>{title}</h1>
      <HomeHeading home={home} />
      {children}
    </Layout>
  );
}

export const detailsPage: PageRoute = {
  path: links.bookShowing(':listingId'),

  async show(context) {
    const home = await loadHome(context);
    const channels = context.codeSender?.channels ?? [];
    if (channels.length === 0) {
      return (
        <Step title="Book a showing" home={home}>
          <Notice>Call the listing agent to book this home.</Notice>
          {home.lead && <AgentCard agent={home.lead} role="Listing agent" />}
        </Step>
      );
    }
    return (
      <Step title="Book a showing" home={home}>
        <p class="muted">
          For agents. You need no account: say who you are, enter a code, and pick a time.
        </p>
        <Form submitLabel="Send me a code" defaults={{ channel: channels[0] }}>
          <TextField name="name" kind="name" label="Your name" />
          <TextField name="brokerage" kind="words" label="Your firm" />
          <TextField name="licenseNo" kind="code" label="License number" />
          <TextField name="phone" kind="phone" label="Mobile number" />
          <TextField
            name="email"
            kind="email"
            label="Email"
            hint="Needed only for a code by email."
          />
          <ChoiceField
            name="channel"
            label="Send the code by"
            hint="News of this showing, a request for feedback and offer alerts come the same way, until you stop them. The listing agent sees all of this, and the sellers your name and firm."
            options={Object.fromEntries(channels.map((channel) => [channel, CHANNELS[channel]]))}
          />
        </Form>
      </Step>
    );
  },

  async submit(context, form) {
    await loadHome(context);
    const { channel, email = null, ...details } = validate(agentDetails, form);
    const sendTo = (channel === 'email' && email) || details.phone;
    const { notice } = await sendCode(context, codeUseOf(sendTo));
    return addressWithTicket(context, 'code', {
      outsideAgent: { ...details, email },
      sendTo,
      notice,
    });
  },
};

type Ticketed = PageContext & Ticket & { home: Home };

/** Without a good ticket, it leads back to the first step. */
function laterStep(
  stage: 'code' | 'time',
  page: {
    show: (context: Ticketed) => VNode | Promise<VNode>;
    submit: (context: Ticketed, form: FormValues) => Promise<string>;
  },
): PageRoute {
  async function admit<T>(
    context: PageContext,
    work: (admitted: Ticketed) => T | Promise<T>,
  ): Promise<T | string> {
    const home = await loadHome(context);
    const ticket = readTicket(context, stage);
    return ticket ? work({ ...context, ...ticket, home }) : links.bookShowing(home.id);
  }
  return {
    path: pathOf(':listingId', stage),
    show: (context) => admit(context, page.show),
    submit: (context, form) => admit(context, (admitted) => page.submit(admitted, form)),
  };
}

export const codePage = laterStep('code', {
  show: ({ home, sendTo, notice }) => (
    <Step title="Enter your code" home={home}>
      <Notice>{notice}</Notice>
      <Form submitLabel="Continue">
        <TextField
          name="code"
          kind="sentCode"
          label="Code"
          hint={`Sent to ${formatEmailOrPhone(sendTo)}.`}
        />
      </Form>
      <LinkButton kind="quiet" href={links.bookShowing(home.id)} label="Start again" />
    </Step>
  ),

  submit(context, form) {
    const { outsideAgent, sendTo } = context;
    const next = addressWithTicket(context, 'time', { outsideAgent, sendTo });
    return redeemCode(context, { ...codeUseOf(sendTo), ...validate(codeInput, form) }, () =>
      Promise.resolve(next),
    );
  },
});

export const timePage = laterStep('time', {
  show: async (context) => (
    <Step title="Pick a time" home={context.home}>
      <Form submitLabel="Request this time">
        <TextField name="note" label="Note to the listing agent (optional)" />
        <TimePicker
          times={await readFreeTimes(context, context.home)}
          timeZone={context.home.timeZone}
        />
      </Form>
    </Step>
  ),

  async submit(context, form) {
    const { home, outsideAgent, sendTo } = context;
    const { slot, note } = validate(timeInput, form);
    await rateLimit(context, REQUESTS, sendTo);
    const { id } = await requestShowing(
      context,
      home.id,
      { askedBy: 'link', outsideAgent, sendTo },
      { slots: [slot], note },
    );
    return issueShowingLink(context, id);
  },
});
