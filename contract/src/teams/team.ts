import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const SEATS = { lead: 'Team lead', agent: 'Agent', assistant: 'Assistant' };
export type Seat = keyof typeof SEATS;

export const INVITED_SEATS = ['agent', 'assistant'] as const;
export type InvitedSeat = (typeof INVITED_SEATS)[number];

const seat = reply.oneOf(valuesOf(SEATS));

/** Someone's team, and their seat in it. */
export const ownTeam = object({ id: reply.text, name: reply.text, seat });
export type OwnTeam = InferType<typeof ownTeam>;

const member = object({
  /** Their user id. */
  id: reply.text,
  name: reply.text,
  photoId: reply.textOrNull,
  seat,
  isVerified: reply.flag,
});
export type Member = InferType<typeof member>;

export const roster = object({
  /** The lead, then agents, then assistants, each as they joined. */
  members: reply.list(member),
  /** The unused ones, for the lead alone. */
  invitations: reply.list(
    object({ id: reply.text, seat: reply.oneOf(INVITED_SEATS), expiresAt: reply.text }),
  ),
});
export type Roster = InferType<typeof roster>;

export const teamInvitation = object({
  teamName: reply.text,
  leadName: reply.text,
  seat: reply.oneOf(INVITED_SEATS),
});
export type TeamInvitation = InferType<typeof teamInvitation>;

/** They can hold a listing, an event or a lead. */
export const isWorkingAgent = ({ seat, isVerified }: Member): boolean =>
  seat !== 'assistant' && isVerified;
