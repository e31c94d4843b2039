import type { VNode } from 'preact';
import { LinkButton } from '../../pages/parts';
import { LegalPage } from './legal-page';

const SECTIONS = {
  'What goes, at once': [
    'Your profile, favorites, notes, searches, RSVPs, requests, consents and notifications, and your links to other people.',
    'For an agent, also their card, client folder and emergency contacts. A listing that no team or co-agent takes over is withdrawn, and its coming events are cancelled.',
  ],
  'What stays': [
    'Hosts and sellers keep your visits and feedback, with no name and no tie to you. Sellers keep the reports that they were sent.',
    "An acknowledgement that you gave by name stays in the broker's record. Files that someone has already saved cannot be changed, and the server's backups hold your data until they are replaced.",
  ],
};

export const deletionPage = (): VNode => (
  <LegalPage title="Delete your Open House account" sections={SECTIONS}>
    <p class="muted">
      You can do it here, with no app installed. In the app, it is under Settings, then Delete
      account.
    </p>
    <LinkButton href="/sign-in?next=%2Fdelete-account" label="Sign in to delete it" />
  </LegalPage>
);
