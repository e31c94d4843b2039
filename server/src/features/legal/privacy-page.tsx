import { DAY } from '@open-house/contract/core/time';
import { LOG_DAYS } from '@open-house/contract/monitoring/endpoints';
import type { VNode } from 'preact';
import { NOTIFICATION_LIFETIME } from '../notifications/prune';
import { LegalPage } from './legal-page';

const SECTIONS = {
  'What is stored': [
    'Your name, email address, phone number and a hash of your password. For an agent, also their license, brokerage and portrait.',
    'What you enter: profile answers, check-ins, feedback, favorites, notes, searches, RSVPs, requests, tours, buyer agreements, listings, photos, documents, contacts, and whatever you write to other people or report to us.',
    'Your location is used to check you in, and is not kept. While an agent hosts, runs a safety timer or has raised an alert, their latest position is kept for their emergency contacts.',
    'The address at which your device takes notifications. Counts of screens opened and of errors, with nothing that says whose they are. Cookies only keep you signed in and remember a visit made from your browser.',
  ],
  'Who sees it': [
    "A home's agents and sellers see your visit, the answers that you chose to share, your feedback and who your agent is. If you check in anonymously they see a code in place of your name.",
    "Sellers never see your phone number or email address. A home's agents see them only if you have no agent, and give them or ask for a showing.",
    "An email address that you leave to get your page or to RSVP is never shown to a home's agents or sellers. It is erased when you unsubscribe, after two weeks if you do not confirm it, and otherwise after a year.",
    'An agent whom you link sees your visits, feedback, favorites, notes and tours, except at homes that they are selling. Your household sees your favorites, votes, shared notes, searches, tours and buyer agreement. A calendar service that you subscribe reads your calendar.',
    "An offer shows its terms, its PDFs and the names of its buyer and their agent to that home's sellers and agents. It stays in their record after either account is deleted.",
    "Everyone in a closing that you join sees your name, the price and the loan's dates, and so do an attorney or a lender whom an agent invites. A file there is your own side's until someone shares it.",
    'A message is seen by those in its conversation, and by an admin if it is reported. A host who knows you by a code learns your name only if you share it. What you wrote under a code stays when you delete your account.',
    "Published listings and an agent's card are public. Whoever holds a private link can open the one thing that it leads to.",
    'Admins see accounts, licenses and what has been reported, but never who wrote an anonymous comment. Whoever runs this server can read its database, which records whose each anonymous visit is.',
  ],
  'Other companies': [
    "Texts, emails and notifications pass through the services that deliver them. A listing's address goes to a geocoder, which finds its position. When you open a map, its provider sees your network address and the area shown. Hosting providers hold the data for us.",
    'If you give an agent your name and a way to reach you, and have no agent of your own, they may copy that and your answers to their own contact software. They email you through the app only if you agree, and each email can unsubscribe you.',
    'The app has no advertising and no third-party trackers. It shares no phone number, and no consent to texts, with third parties for their marketing.',
  ],
  'How long it is kept': [
    `Notifications are kept for ${NOTIFICATION_LIFETIME / DAY} days, and counts of screens and errors for ${LOG_DAYS}. The rest is kept until you remove it or delete your account. The page on deleting your account says what stays after that.`,
  ],
};

export const privacyPage = (): VNode => (
  <LegalPage title="Privacy policy" sections={SECTIONS}>
    <p class="muted">What Open House stores about you, and who gets to see it.</p>
  </LegalPage>
);
