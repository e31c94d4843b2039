import { headlineOf, isUnderWay } from '@open-house/contract/closings/closing';
import { WIRE_WARNING } from '@open-house/contract/closings/step';
import { ROLES } from '@open-house/contract/closings/roles';
import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { formatPlace } from '@open-house/contract/listings/listing';
import { ActionRefusal } from '../../pages/action-button';
import { AgentCard } from '../../pages/brand';
import { CoverPage } from '../../pages/cover-page';
import type { FormValues } from '../../pages/form';
import { Notice, Section } from '../../pages/parts';
import type { Context } from '../../services';
import { findBrandedAgent } from '../brands/branded-agent';
import { buyerNameOf, changeClosing } from '../closings/guarded-closing';
import { riskOf, saveMortgage } from '../closings/mortgage';
import { setDone } from '../closings/steps';
import { tell } from '../closings/tell';
import { loadListing } from '../listings/load-listing';
import { todayAt } from '../listings/today-at';
import { linkPage } from '../private-links/link-page';
import { CLOSING_LINK, grantByLink, type ParticipantGrant } from './access';
import { LOAN_FORM, LoanForm, readLoanForm } from './loan-form';
import { STEP_STYLES, StepList } from './step-list';
import { Files, handInFile } from './their-files';
import { answersFor, readTheirPart, ticksStep } from './their-part';

const keepsLoan = ({ participant, closing }: ParticipantGrant): boolean =>
  participant.role === 'lender' && closing.mortgage.financed;

async function saveLoan(context: Context & ParticipantGrant, form: FormValues): Promise<void> {
  const { closing, participant } = context;
  if (!keepsLoan(context)) refuse(NOT_ALLOWED);
  if (await saveMortgage({ ...context, input: readLoanForm(form) }))
    await tell(context, closing, {
      only: 'keepers',
      title: `${participant.name} updated the loan's dates`,
      body: closing.address,
    });
}

async function tick(context: Context & ParticipantGrant, form: FormValues): Promise<void> {
  const { steps } = await readTheirPart(context);
  const step = steps.find(({ id }) => id === form.milestoneId) ?? refuse(NOT_FOUND);
  if (!ticksStep(context.participant, step)) refuse(NOT_ALLOWED);
  await setDone(context, step, { done: form.done === 'true', isByKeeper: false });
}

export const closingPage = linkPage(CLOSING_LINK, {
  takesFile: true,

  async show(request) {
    const { link, query } = request;
    const context = { ...request, ...(await grantByLink(request, link)) };
    const { closing, participant } = context;
    const listing = await loadListing(context, closing.listingId);
    const agent = await findBrandedAgent(context, link.issuerId);
    const { steps, files } = await readTheirPart(context);

    const today = todayAt(context, closing);
    const isLive = isUnderWay({ ...closing, listing });
    const [lead, headline] = headlineOf({ ...closing, listing }, today);
    const risk = isLive && riskOf(context, closing);
    const buyerName = buyerNameOf(closing);
    const list = { participant, today: isLive ? today : null };
    const dates = steps.filter(({ kind }) => kind !== 'deposit');
    const theirs = dates
      .filter((step) => answersFor(participant, step))
      .sort((a, b) => Number(a.done) - Number(b.done));
    const others = dates.filter((step) => !theirs.includes(step));
    const deposits = steps.filter(({ kind }) => kind === 'deposit');
    return (
      <CoverPage
        title={`Closing on ${listing.address}`}
        eyebrow={dotted(participant.name, ROLES[participant.role])}
        heading={listing.address}
        detail={formatPlace(listing)}
        photoId={listing.coverPhotoId}
        brand={agent}
        styles={STEP_STYLES}
      >
        <header class="tight">
          <p class="small muted">{lead}</p>
          <p class="display">{headline}</p>
          <p>
            {dotted(
              closing.price && formatMoney(closing.price),
              buyerName && `Buyer: ${buyerName}`,
            )}
          </p>
        </header>
        <ActionRefusal />
        {'saved' in query && !request.form && <Notice tone="positive">Saved. Thank you.</Notice>}
        {risk && (
          <Notice tone="warning" title="Closing is at risk">
            {risk}
          </Notice>
        )}
        <StepList {...list} title="Yours" steps={theirs} />
        {isLive && keepsLoan(context) && (
          <Section title="The loan's dates">
            <LoanForm closing={closing} />
          </Section>
        )}
        <StepList {...list} title="Deposits" steps={deposits}>
          <p class="small muted">{WIRE_WARNING}</p>
        </StepList>
        <StepList {...list} title="Other dates" steps={others} />
        <Files
          holder={context}
          files={files}
          steps={isLive ? [...theirs, ...deposits, ...others] : []}
        />
        {agent && <AgentCard agent={agent} role="Invited by" />}
      </CoverPage>
    );
  },

  async submit(request, form) {
    const { link } = request;
    const act = form.form === LOAN_FORM ? saveLoan : tick;
    const holder = { ...request, ...(await grantByLink(request, link)) };
    if (request.response.request.isMultipart()) await handInFile(holder);
    else await changeClosing(holder, (context) => act(context, form));
    return `${links.closing(link.token)}?saved`;
  },
});
