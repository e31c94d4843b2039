/** What a guest is asked and promised, in the same words on the door page and at the kiosk. */
export const GUEST_WORDS = {
  identity: 'How would you like to sign in?',
  anonymously: 'Anonymously',
  byName: 'With my name',
  anonymousPromise: 'The host and seller see a code and your answers.',
  namedPromise:
    'The host and seller see your name and your answers. The seller never sees your number.',
  guestName: 'Name',
  represented: 'Are you working with an agent?',
  agentName: "Agent's name (optional)",
  agentPhone: "Agent's phone (optional)",
  agentPromise: 'The host follows up with your agent, never with you.',
  phone: 'Phone (optional)',
  textConsent: 'The agent may text me',
  answers: 'About your search (optional)',
  answersCaution:
    'Met this host before? Matching answers could tie an anonymous visit to a named one.',
};

/** By whether the visit is anonymous. */
export const IDENTITIES = [
  [true, GUEST_WORDS.anonymously],
  [false, GUEST_WORDS.byName],
] as const;
