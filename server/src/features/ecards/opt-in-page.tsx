// The way to undo an opt-out. A code proves that the number or the address is the visitor's own.
import { parseEmail } from '@open-house/contract/contacts/contact';
import { formatEmailOrPhone, isEmail } from '@open-house/contract/core/email-or-phone';
import { INVALID, refuseField } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { parsePhone } from '@open-house/contract/core/phone';
import { emailConsentWording, leadConsentWording } from '@open-house/contract/ecards/lead';
import type { VNode } from 'preact';
import { decrypt, encrypt } from '../../access/encryption';
import type { PageContext, PageRoute } from '../../pages/define-pages';
import { CheckboxField, Form, TextField } from '../../pages/form';
import { Layout } from '../../pages/layout';
import { LinkButton, Notice, Person } from '../../pages/parts';
import { redeemCode, sendCode } from '../accounts/one-time-codes';
import { storeConsent } from '../consents/consents';
import { findBrandedAgent } from '../brands/branded-agent';
import { cardViewer, type Ecard } from './access';

const SEAL = 'opt-in';
const NOT_AN_ADDRESS = { ...INVALID, message: 'Enter a mobile number or an email address.' };
const NOT_TICKED = { ...INVALID, message: 'Tick the box to agree.' };

const codeUseOf = (to: string, card: Ecard): Parameters<typeof sendCode>[1] => ({
  purpose: isEmail(to) ? 'resumeEmail' : 'resumeTexts',
  to,
  userId: card.id,
});

const wordingFor = (address: string, { name }: Ecard): string =>
  isEmail(address) ? emailConsentWording(name) : leadConsentWording(name);

/** It travels sealed, so that no browser's history or proxy's log holds it. */
function addressIn(context: PageContext): string | null {
  const { to } = context.query;
  return typeof to === 'string' ? decrypt(context, SEAL, to) : null;
}

function Step({ card, address }: { card: Ecard; address: string | null }): VNode {
  return address ? (
    <>
      <Form submitLabel="Turn back on">
        <TextField
          name="code"
          kind="sentCode"
          label="Code"
          hint={`We sent it to ${formatEmailOrPhone(address)}.`}
        />
        <div class="small">
          <CheckboxField name="consent" label={wordingFor(address, card)} />
        </div>
      </Form>
      <LinkButton kind="quiet" href={links.optIn(card.agentCode)} label="Start again" />
    </>
  ) : (
    <Form submitLabel="Send me a code">
      <p class="muted">If you asked for no more texts or emails, only you can turn them back on.</p>
      <TextField name="address" label="Your mobile number or email" />
    </Form>
  );
}

export const optInPage: PageRoute = {
  path: links.optIn(':agentCode'),

  async show(context) {
    const { card } = await cardViewer(context);
    const brand = await findBrandedAgent(context, card.id);
    const title = `Hear from ${card.name} again`;
    return (
      <Layout title={title} color={brand?.color}>
        <Person name={card.name} photoId={card.photoId} detail={card.brokerage} />
        <h1 class="title">{title}</h1>
        {'done' in context.query ? (
          <Notice tone="positive" title="That's back on">
            You can ask them to stop again at any time.
          </Notice>
        ) : (
          <Step card={card} address={addressIn(context)} />
        )}
      </Layout>
    );
  },

  async submit(context, { address: typed = '', code = '', consent }) {
    const { card } = await cardViewer(context);
    const path = links.optIn(card.agentCode);
    const address = addressIn(context);
    if (!address) {
      const to =
        (isEmail(typed) ? parseEmail(typed) : parsePhone(typed)) ??
        refuseField('address', NOT_AN_ADDRESS);
      await sendCode(context, codeUseOf(to, card));
      return `${path}?to=${encrypt(context, SEAL, to)}`;
    }
    if (!consent) refuseField('consent', NOT_TICKED);
    const given = { address, wording: wordingFor(address, card), byAgent: false, isProved: true };
    await redeemCode(
      context,
      { ...codeUseOf(address, card), code: code.replace(/\D/g, '') },
      (proved) => storeConsent(proved, { ...given, agentId: card.id }),
    );
    return `${path}?done`;
  },
};
