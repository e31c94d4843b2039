import type { Doorstep } from '@open-house/contract/visits/visit';

interface Circumstances {
  doorstep: Doorstep | null;
  isCurrent: boolean;
  anonymous: boolean;
  hasAgent: boolean;
}

/** The host of a private showing knows who came, whichever way they sign in. */
const isKnown = ({ doorstep, anonymous }: Circumstances): boolean =>
  !anonymous || doorstep?.event.type === 'private';

/** How an earlier meeting with this host could be matched with this visit. */
function earlierMeeting(at: Circumstances): 'named' | 'anonymous' | null {
  if (at.anonymous && at.doorstep?.metHostByName) return 'named';
  return isKnown(at) && at.doorstep?.metHostAnonymously ? 'anonymous' : null;
}

const WHY_HELD_BACK = {
  named:
    'This host has met you by name. Matching answers could give you away, so they start held back.',
  anonymous:
    'You visited this host anonymously before. Matching answers could tie that visit to your name, so they start held back.',
};

/** Why the answers start held back: matching answers would tie a named visit to an anonymous one. */
export function reasonToHoldBack(at: Circumstances): string | null {
  const earlier = earlierMeeting(at);
  if (earlier) return WHY_HELD_BACK[earlier];
  return at.isCurrent
    ? null
    : "With no signal we couldn't tell whether this host has met you, so your answers start held back.";
}

/** What the host can work out even with every answer held back. */
export function cautions(at: Circumstances): string[] {
  const { doorstep, anonymous, hasAgent } = at;
  const isOwnAgent = doorstep?.hostIsOwnAgent ?? false;
  return [
    anonymous &&
      isKnown(at) &&
      "The agent knows who asked for this showing; the seller doesn't. You get a one-off code in place of your usual one.",
    anonymous &&
      isOwnAgent &&
      "This is your own agent's home or event. They see only “Has an agent”, and none of your likes or notes about this home.",
    hasAgent &&
      !isOwnAgent &&
      earlierMeeting(at) !== null &&
      "This host may have seen your agent's name when you met before, so it could give you away too.",
  ].filter((caution) => caution !== false);
}

export function describeSellersView(at: Circumstances): string {
  if (!at.anonymous)
    return 'The seller sees the same, but never a phone number, an email or what the host asks.';
  return isKnown(at)
    ? 'The seller sees the same, and never gets your name, phone or email.'
    : 'The seller sees the same. Neither ever gets your name, phone or email.';
}
