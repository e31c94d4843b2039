import type { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import {
  MAX_PARTICIPANTS_PER_SIDE,
  NOT_YOURS_TO_INVITE,
  rolesToInvite,
  TOO_MANY_PARTICIPANTS,
  type Participant,
} from '@open-house/contract/closing-links/participant';
import { sideOf } from '@open-house/contract/closings/roles';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import type { NewLink } from '@open-house/contract/private-links/private-link';
import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { ClosingGrant } from '../closings/access';
import { changeClosing, type GuardedClosing } from '../closings/guarded-closing';
import { shareLink } from '../private-links/issue-link';
import { revokeLinks } from '../private-links/revoke-links';
import { CLOSING_LINK, hasWorkingLink, isInviter } from './access';
import { nextToken } from './link-address';
import type { ParticipantRow } from './tables';

type Inviting = Context & ClosingGrant & { input: Input<typeof closingLinksApi.invite> };

export function participantsOf(
  { db }: Context,
  ...closings: GuardedClosing[]
): Promise<ParticipantRow[]> {
  return db
    .selectFrom('closingParticipants')
    .selectAll()
    .where('closingId', '=', anyOf(idsOf(closings)))
    .orderBy('role')
    .orderBy('name')
    .execute();
}

export async function readParticipants(context: Context & ClosingGrant): Promise<Participant[]> {
  const { closing, rights } = context;
  const seen: Participant[] = [];
  for (const participant of await participantsOf(context, closing)) {
    const mayChange = isInviter(rights, participant);
    const hasLink = await hasWorkingLink(context, { closing, participant });
    seen.push({
      ...participant,
      mayChange,
      hasLink,
      sendTo: mayChange ? participant.sendTo : null,
    });
  }
  return seen;
}

async function saveParticipant(context: Inviting): Promise<string> {
  const { db, closing, rights, input } = context;
  const { role, recipient: name, sendTo = null } = input;
  if (!rolesToInvite({ ...closing, ...rights }).includes(role))
    refuseField('role', NOT_YOURS_TO_INVITE);
  const { id } = await db
    .insertInto('closingParticipants')
    .values({ closingId: closing.id, invitedBy: sideOf(rights.yourRole), role, name, sendTo })
    .onConflict((conflict) =>
      conflict.columns(['closingId', 'invitedBy', 'role', 'name']).doUpdateSet({ sendTo }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const invited = (await participantsOf(context, closing)).filter((one) => isInviter(rights, one));
  if (invited.length > MAX_PARTICIPANTS_PER_SIDE) refuse(TOO_MANY_PARTICIPANTS);
  await revokeLinks(context, { subjectId: id });
  return id;
}

export async function inviteParticipant(request: Inviting): Promise<NewLink> {
  const { listingId, address } = request.closing;
  const subjectId = await changeClosing(request, saveParticipant);
  const introduction = `Here is your part in the closing on ${address}:`;
  const token = await nextToken(request, subjectId);
  return shareLink(request, CLOSING_LINK, { subjectId, listingId, introduction, token });
}

export async function removeParticipant(context: Context, { id }: ParticipantRow): Promise<void> {
  await revokeLinks(context, { subjectId: id });
  await context.db.deleteFrom('closingParticipants').where('id', '=', id).execute();
}

export async function removeBuyersParticipants(
  context: Context,
  closing: GuardedClosing,
): Promise<void> {
  for (const participant of await participantsOf(context, closing))
    if (sideOf(participant.role) === 'buying') await removeParticipant(context, participant);
}
