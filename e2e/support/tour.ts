import { createClient } from '@open-house/contract/core/client';

/**
 * Every screen: who opens it, its address, and words that show once it has loaded.
 * The scene fills in each `[name]`.
 */
export const TOUR = {
  stranger: {
    '/': 'Come on in.',
    '/welcome': 'Come on in.',
    '/search': 'Save search',
    '/sign-in': 'Forgot your password?',
    '/sign-up': 'Your role',
    '/phone-sign-in': 'Text me a code',
    '/reset-password': 'Email me a code',
    '/+not-found': 'Go to the start',
  },
  newcomer: { '/onboarding': 'I have an agent code' },
  relative: { '/alerts/[alertId]': 'Alex Agent needs help' },
  buyer: {
    '/buyer': '$500,000',
    '/buyer/saved': '15 Tamarack Terrace',
    '/buyer/scan': "I'm here",
    '/buyer/history': 'You requested a showing',
    '/buyer/account': '5 of 5 questions answered',
    '/listings/[listingId]': 'Come and see it',
    '/listings/[listingId]/request-showing': 'Pick up to 3 times',
    '/listings/[listingId]?photo=2': '2 of 4',
    '/showing-requests/[requestId]': 'The showing is booked',
    '/showing-requests/[requestId]/move': 'until another time is confirmed',
    '/events/[eventId]': 'Hosted by Maya Okafor',
    '/check-in?eventId=[eventId]&qrToken=[qrToken]': 'What the host will see',
    '/feedback?eventId=[visitedId]': 'The price seems',
    '/claim-visit?guestToken=[guestToken]': 'Add to my history',
    '/compare': 'Per square foot',
    '/activity': 'Showing confirmed',
    '/closings': 'steps done',
    '/disclosures/documents/[documentId]': 'Version 1',
    '/buyer-profile': 'First-time buyer?',
    '/anonymous-code': 'Buyer #',
    '/household': 'Leave the household',
    '/join-household': 'Invitation code',
    '/link-agent': 'Northlight Homes',
    '/outbox': 'Everything is sent',
    '/settings': 'Email and password',
    '/settings/profile': 'Full name',
    '/settings/phone': 'Mobile number',
    '/settings/password': 'Current password',
    '/settings/notifications': 'Saved searches',
    '/confirm-email': 'Is this address yours?',
    '/paused-links': 'Nothing is paused',
    '/delete-account': 'What goes',
  },
  seller: {
    '/seller': 'Price opinion',
    '/seller/schedule': 'Coming up',
    '/seller/reports': 'visits · Sent',
    '/seller/account': 'Switch to buying',
    '/seller-invite': 'Link my home',
    '/reports/[reportId]': 'Maya Okafor',
    '/listings/[listingId]/activity': 'Jordan Ellis',
    '/listings/[listingId]/people': 'Martin Walsh',
    '/listings/[listingId]/propose': 'Coming weekends',
  },
  agent: {
    '/agent': 'Open console',
    '/agent/listings': '212 Wexford Street',
    '/agent/requests': 'Open house proposals',
    '/agent/account': 'Client folder',
    '/search': '$500,000',
    '/listings/new': 'Street address',
    '/listings/hosted': 'Their brokerage',
    '/listings/join': 'Sell a home together',
    '/listings/[listingId]/manage': 'Helen Walsh',
    '/listings/[listingId]/edit': '4 of 20 photos',
    '/listings/[listingId]/new-event': 'Coming weekends',
    '/listings/[listingId]/showings': 'Entry code on file',
    '/listings/[listingId]/showing-rules': 'Who approves',
    '/listings/[listingId]/new-showing': 'Kind of visit',
    '/listings/[listingId]/blocked-times': '8–10 AM',
    '/listings/[listingId]/reports': 'visits · Sent',
    '/listings/[listingId]/disclosures': 'outstanding',
    '/listings/[listingId]/closing': 'Acceptance date',
    '/disclosures/[disclosureId]': 'Version 1',
    '/closings/[closingId]': 'steps done',
    '/closings/[closingId]/mortgage': 'Buyer applied on',
    '/closings/[closingId]/move': 'Now closing',
    '/events/new': '212 Wexford Street',
    '/events/[eventId]/console': 'Scan or type to sign in',
    '/events/[eventId]/guest': 'How would you like to sign in?',
    '/events/[eventId]/edit': 'Capacity (optional)',
    '/events/[eventId]/hand-over': 'Hand it to another agent',
    '/report-builder?listingId=[listingId]': 'Date range',
    '/offer-alert?listingId=[listingId]': 'visited in the last 90 days',
    '/contacts': 'Amélie Fournier',
    '/contacts/new': 'Save contact',
    '/contacts/import': 'Bring your contacts',
    '/contacts/[contactId]': 'Bought in 2022',
    '/contacts/[contactId]/edit': 'Save contact',
    '/texting?listingId=[listingId]': 'Start texting',
    '/texting/[runId]': 'Copy message',
    '/ecard': 'See your public page',
    '/import-listings': 'Retype nothing',
    '/safety': 'Chidi Okafor',
    '/private-links': 'Private links',
    '/team': 'I was invited to a team',
    '/team/join': 'Invitation code',
    '/month': 'Closed sales',
    '/verification': 'Every agent tool is open to you.',
    '/settings/license': 'License number',
  },
  buyerAgent: {
    '/showings': '212 Wexford Street',
    '/agent/clients': 'Arjun Mehta',
    '/clients/[buyerId]': 'Priya requested a showing',
  },
  teamLead: { '/team': 'Rosa Delgado', '/team/leads': 'Miriam Adler' },
  assistant: { '/agent': 'Yuki Tanaka', '/agent/account': 'The Bell Group' },
  admin: {
    '/admin': 'Verify or reject agents',
    '/admin/agents': 'Peter Lindqvist',
    '/admin/people': 'Noor Newcomer',
    '/admin/regions': 'Connecticut',
    '/admin/moderation': 'Dismissed',
    '/admin/jobs': "The server's background work",
    '/admin/audit-log': 'Verified an agent',
    '/admin/errors': 'No errors',
    '/admin/screen-views': 'The last 30 days',
  },
};

export const FAILED_STATE = /^(This didn't load|No connection|Not allowed)$/;

/** The scene that `npm run test:tours` has seeded, on a server that holds a copy of it. */
export const sceneAt = (serverUrl) => ({ ...JSON.parse(process.env.TOUR_SCENE), serverUrl });

export const addressOf = (route, { params }) =>
  route.replace(/\[(\w+)\]/g, (_, name) => params[name]);

/** Null for the stranger. */
export function personOf(name, { serverUrl, tokens }) {
  const token = tokens[name];
  return token ? { token, call: createClient({ serverUrl, token }) } : null;
}
