import { links } from '@open-house/contract/core/links';
import { formatSpan } from '@open-house/contract/core/time';
import { LOOKS_ARE_LOGGED } from '@open-house/contract/entry-codes/entry-code';
import { FEEDBACK_THANKS } from '@open-house/contract/feedback/feedback-words';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { AGENT_FEEDBACK_READERS } from '@open-house/contract/showing-feedback/showing-feedback';
import { choicesAt, isMoving, LATE_CHOICES } from '@open-house/contract/showings/request-rules';
import { wantedTimesOf } from '@open-house/contract/showings/showing-request';
import type { VNode } from 'preact';
import { ActionButton, ActionRefusal, Folded } from '../../pages/action-button';
import { Form } from '../../pages/form';
import { LinkButton, Notice } from '../../pages/parts';
import { WholeTimes } from '../../pages/whole-times';
import { codeOfLook, whyCodeIsHidden } from '../entry-codes/looks';
import { OpinionFields } from '../feedback/opinion-fields';
import type { LinkPageContext } from '../private-links/link-page';
import { wantsFeedback } from '../showing-feedback/give-feedback';
import { feedbackOn } from '../showing-feedback/read-feedback';
import { readRules } from '../showing-rules/read-rules';
import type { GuardedRequest } from '../showings/read-requests';

export function Updates({ request }: { request: GuardedRequest }): VNode {
  const { suggestion, declineReason, lateMinutes, outcome, listing } = request;
  return (
    <>
      {declineReason && <Notice title="Declined">{declineReason}</Notice>}
      {suggestion && (
        <ActionButton
          kind="primary"
          label={`Accept ${formatSpan(suggestion, listing.timeZone)}`}
          fields={{ action: 'accept', slot: suggestion.start }}
        />
      )}
      {!suggestion && isMoving(request) && (
        <Notice tone="warning">
          A move to <WholeTimes>{wantedTimesOf(request)}</WholeTimes> waits for approval. Until then
          you keep the time above.
        </Notice>
      )}
      {lateMinutes && !outcome && (
        <Notice>They know that you are {lateMinutes} minutes late.</Notice>
      )}
    </>
  );
}

export async function gettingIn(
  context: LinkPageContext,
  request: GuardedRequest,
): Promise<VNode | null> {
  const { status, outcome, instructions, listingId } = request;
  const { hasEntryCode } = await readRules(context, listingId);
  if (status !== 'confirmed' || outcome || !(instructions ?? hasEntryCode)) return null;
  const hidden = await whyCodeIsHidden(context, request);
  const code = await codeOfLook(context, request, context.query.look);
  if (code) context.response.header('cache-control', 'no-store');
  return (
    <section class="card">
      <h2>Getting in</h2>
      {instructions && <p class="prose">{instructions}</p>}
      {code && <p class="display">{code}</p>}
      {hasEntryCode && !hidden && !code && (
        <ActionButton kind="primary" label="Show entry code" fields={{ action: 'look' }} />
      )}
      {hasEntryCode && <p class="small muted">{hidden?.message ?? LOOKS_ARE_LOGGED}</p>}
    </section>
  );
}

/** A form says by itself why it came back. With none, the reason stands in its place. */
export async function feedbackOrRefusal(
  context: LinkPageContext,
  request: GuardedRequest,
): Promise<VNode> {
  const isGiven = (await feedbackOn(context, request)) !== null;
  if (isGiven || !wantsFeedback(context, request)) {
    return (
      <>
        <ActionRefusal />
        {isGiven && <Notice tone="positive">{FEEDBACK_THANKS}</Notice>}
      </>
    );
  }
  return (
    <>
      <h2>What did your client think?</h2>
      <Form submitLabel="Send feedback">
        <OpinionFields readers={AGENT_FEEDBACK_READERS} />
      </Form>
    </>
  );
}

export function Actions({
  request,
  context,
}: {
  request: GuardedRequest;
  context: LinkPageContext;
}): VNode {
  const { status, listing, sendTo } = request;
  const { mayChange, maySayLate, mayReport } = choicesAt(request, context.now);
  const isOff = status === 'declined' || status === 'withdrawn';
  return (
    <>
      {mayReport && (
        <ActionButton label="We've left" fields={{ action: 'report', outcome: 'left' }} />
      )}
      {mayChange && (
        <LinkButton
          kind="secondary"
          href={`${links.showing(context.link.token)}/move`}
          label="Change the time"
        />
      )}
      {isOff && isOnMarket(listing.status) && (
        <LinkButton href={links.bookShowing(listing.id)} label="Ask for another time" />
      )}
      <div>
        {maySayLate && (
          <Folded label="Running late?">
            {LATE_CHOICES.map((minutes) => (
              <ActionButton
                label={`About ${minutes} minutes`}
                fields={{ action: 'late', lateMinutes: String(minutes) }}
              />
            ))}
          </Folded>
        )}
        {mayChange && (
          <Folded label="Can't make it?">
            <ActionButton label="Cancel this showing" fields={{ action: 'cancel' }} />
          </Folded>
        )}
        {mayReport && (
          <Folded label="Didn't go?">
            <ActionButton
              label="Tell the sellers that nobody came"
              fields={{ action: 'report', outcome: 'no_show' }}
            />
          </Folded>
        )}
        {sendTo && (
          <Folded label="Too many messages?">
            <ActionButton
              label="Stop all messages about this showing"
              fields={{ action: 'mute' }}
            />
          </Folded>
        )}
      </div>
    </>
  );
}
