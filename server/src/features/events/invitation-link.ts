import { links } from '@open-house/contract/core/links';
import { DAY, later } from '@open-house/contract/core/time';
import type { Context } from '../../services';
import { issueDerivedLink } from '../private-links/issue-link';
import type { LinkPurpose } from '../private-links/purpose';
import type { EventRow } from './tables';

export const SHOWING_INVITATION = {
  name: 'showing-invitation',
  path: links.showingInvitation,
  lasts: 30 * DAY,
} satisfies LinkPurpose;

/** An open house has a public page. A private showing gets a link of its own. */
export async function invitationUrlOf(
  context: Context,
  { id, type, end }: EventRow,
): Promise<string> {
  if (type === 'open_house') return context.publicUrl + links.invitation(id);
  const expiresAt = later(end, SHOWING_INVITATION.lasts);
  return issueDerivedLink(context, SHOWING_INVITATION, { subjectId: id, expiresAt });
}
