import type { VNode } from 'preact';
import { LegalPage } from './legal-page';

const SECTIONS = {
  'What you post': [
    'Post only what is true and yours to post. Abuse, obscenity, scams, spam and discrimination in housing are not tolerated, nor is trying to identify an anonymous visitor.',
    'Use Report on anything that breaks these rules. An admin can hide it, and suspend the account behind it.',
  ],
  'If you are an agent': [
    'Keep your license details current, and text or email people only with their consent. Your legal duties remain yours.',
  ],
  'What Open House is not': [
    'It is no broker, and gives no legal, tax or financial advice. It writes no contract and takes no signature or payment. Listings, checklists, dates and figures can be wrong, so check any that you rely on.',
    'It is no emergency service. The panic button alerts the contacts that you chose, and needs a signal to reach them. In danger, call 911.',
  ],
  Texts: [
    'We text you a code each time you ask for one. If an agent names you as an emergency contact, we text you their alerts. Message and data rates may apply. Reply HELP for help or STOP to opt out.',
  ],
};

export const termsPage = (): VNode => (
  <LegalPage title="Terms of use" sections={SECTIONS}>
    <p class="muted">
      By using Open House you agree to these. You can delete your account at any time.
    </p>
  </LegalPage>
);
