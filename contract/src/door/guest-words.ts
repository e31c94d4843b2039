/** What a guest is asked and promised, in the same words on the door page and at the kiosk. */
export const GUEST_WORDS = {
  identity: 'How would you like to sign in?',
  anonymously: 'Anonymously',
  byName: 'With my name',
  anonymousPromise: 'The host and seller see a code and your answers.',
  namedPromise:
    'The host and seller see your name and your answers. The seller never sees your number or email.',
  guestName: 'Name',
  kind: 'You are',
  partySize: 'Party size',
  represented: 'Are you working with an agent?',
  agentName: "Agent's name (optional)",
  agentPhone: "Agent's phone (optional)",
  agentPromise: 'The host follows up with your agent, never with you.',
  phone: 'Phone (optional)',
  textConsent: 'The agent may text me',
  email: 'Email (optional)',
  emailConsent: 'The agent may email me',
  hasHomeToSell: 'I have a home to sell',
  answers: 'About your search (optional)',
  answersCaution:
    'Met this host before? Matching answers could tie an anonymous visit to a named one.',
  mailPage: 'Email me my page',
  mailPromise:
    "For your page, its messages and news of this home. The host and seller can't see it.",
  pageSent: "It's on its way. Confirm from that email to hear of an offer or a price cut.",
};

/** By whether the visit is anonymous, in the order that the agent offers them. */
export function identitiesOffered(namedFirst: boolean): [boolean, string][] {
  const identities: [boolean, string][] = [
    [true, GUEST_WORDS.anonymously],
    [false, GUEST_WORDS.byName],
  ];
  return namedFirst ? identities.reverse() : identities;
}
