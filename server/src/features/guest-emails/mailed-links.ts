import { links } from '@open-house/contract/core/links';
import type { Context } from '../../services';
import { derivedUrl } from '../private-links/issue-link';
import type { LinkPurpose } from '../private-links/purpose';
import type { GuestEmail } from './tables';

export const GUEST_VISIT: LinkPurpose = {
  name: 'guest-visit',
  path: links.guestVisit,
  lasts: null,
};

export const GUEST_RSVP: LinkPurpose = { name: 'guest-rsvp', path: links.guestRsvp, lasts: null };

export const STOP_EMAILS: LinkPurpose = {
  name: 'stop-guest-emails',
  path: links.stopEmails,
  lasts: null,
};

export const pagePurposeOf = ({ visitId }: GuestEmail): LinkPurpose =>
  visitId ? GUEST_VISIT : GUEST_RSVP;

/** It travels by email alone, so whoever has it reads that inbox. */
export function mailedUrl(context: Context, purpose: LinkPurpose, { id }: GuestEmail): string {
  return derivedUrl(context, purpose, id);
}
