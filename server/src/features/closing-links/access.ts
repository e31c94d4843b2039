import { actsForSide, sideOf, type ClosingRights } from '@open-house/contract/closings/roles';
import { CLOSING_LINK_DAYS } from '@open-house/contract/closing-links/participant';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import { LINK_REVOKED } from '@open-house/contract/private-links/private-link';
import { param, type AccessRequest } from '../../access/rule';
import type { Context } from '../../services';
import { closingSideAgent, type ClosingGrant } from '../closings/access';
import { loadClosing, type GuardedClosing } from '../closings/guarded-closing';
import { rightsIn } from '../parties/closing-parties';
import { selectLinks, statusOf } from '../private-links/link-status';
import { linkHolder, type PrivateLink } from '../private-links/open-link';
import type { SharedLinkPurpose } from '../private-links/purpose';
import type { ParticipantRow } from './tables';

/** Its subject is a participant. */
export const CLOSING_LINK: SharedLinkPurpose = {
  name: 'closing',
  title: 'Closing',
  path: links.closing,
  lasts: CLOSING_LINK_DAYS * DAY,
  issuerRight: null,
};

export interface ParticipantGrant {
  closing: GuardedClosing;
  participant: ParticipantRow;
}

export function findParticipant({ db }: Context, id: string): Promise<ParticipantRow | undefined> {
  return db.selectFrom('closingParticipants').selectAll().where('id', '=', id).executeTakeFirst();
}

export const isInviter = (
  rights: ClosingRights | undefined,
  { invitedBy }: ParticipantRow,
): boolean => rights !== undefined && actsForSide(rights) && sideOf(rights.yourRole) === invitedBy;

/** The issuer has a copy of the address, so it works only while they act for that side. */
function hasIssuer(
  { closing, participant }: ParticipantGrant,
  { issuerId }: Pick<PrivateLink, 'issuerId'>,
): boolean {
  return issuerId !== null && isInviter(rightsIn(closing, { id: issuerId }), participant);
}

export async function hasWorkingLink(context: Context, grant: ParticipantGrant): Promise<boolean> {
  const issued = await selectLinks(context.db)
    .where('subjectId', '=', grant.participant.id)
    .execute();
  return issued.some((link) => statusOf(link, context.now) === 'active' && hasIssuer(grant, link));
}

export async function grantByLink(context: Context, link: PrivateLink): Promise<ParticipantGrant> {
  const participant = (await findParticipant(context, link.subjectId)) ?? refuse(LINK_REVOKED);
  const grant = { participant, closing: await loadClosing(context, participant.closingId) };
  return hasIssuer(grant, link) ? grant : refuse(LINK_REVOKED);
}

export async function closingLinkHolder(request: AccessRequest): Promise<ParticipantGrant> {
  return grantByLink(request, (await linkHolder(CLOSING_LINK)(request)).link);
}

export async function participantsInviter(
  request: AccessRequest,
): Promise<ClosingGrant & ParticipantGrant> {
  const grant = await closingSideAgent(request);
  const participant = await findParticipant(request, param(request, 'participantId'));
  const isTheirs =
    participant?.closingId === grant.closing.id && isInviter(grant.rights, participant);
  return isTheirs ? { ...grant, participant } : refuse(NOT_FOUND);
}
