import type { Arrival } from './use-arrival';

/** Why the answers start held back: matching answers would tie a named visit to an anonymous one. */
export function reasonToHoldBack(
  { doorstep, isCurrent }: Arrival,
  anonymous: boolean,
): string | null {
  if (anonymous && doorstep?.hostIsOwnAgent) {
    return 'This home or event is your own agent’s, and they could know you by your answers, so those start held back. The visit stays out of their client list, but they may guess that it was a client’s.';
  }
  if (anonymous && doorstep?.metHostByName) {
    return 'This host has met you by name. Matching answers could give you away, so they start held back.';
  }
  // The host of a private showing knows who came, whichever way they sign in.
  const isKnown = !anonymous || doorstep?.event.type === 'private';
  if (isKnown && doorstep?.metHostAnonymously) {
    return 'You visited this host anonymously before. Matching answers could tie that visit to your name, so they start held back.';
  }
  return isCurrent
    ? null
    : 'With no signal we can’t tell whether this host has met you before, so your answers start held back.';
}
