import type { VNode } from 'preact';
import { LinkButton } from '../../pages/parts';
import type { OperatorChoices } from '../../services';
import { LegalPage } from './legal-page';

const SECTIONS = {
  'No signal at the door': [
    'Check in as usual. The app keeps your check-in and feedback, and sends them when it can.',
  ],
  'Something offensive or false': ['Choose Report beside it, and an admin will look at it.'],
  'A suspended account, or something hidden': [
    'An admin can undo either. Say which account or address it concerns.',
  ],
  'In danger': ['Call 911. Support does not watch panic alerts.'],
};

export const supportPage = ({ supportEmail }: OperatorChoices): VNode => (
  <LegalPage title="Support" sections={SECTIONS}>
    {supportEmail ? (
      <LinkButton href={`mailto:${supportEmail}`} label={`Write to ${supportEmail}`} />
    ) : (
      <p class="muted">
        This server has no support address. Ask the agent or brokerage that brought you here.
      </p>
    )}
  </LegalPage>
);
