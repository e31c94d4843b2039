import type { Call } from '@open-house/contract/core/client';
import type { Args, Endpoint } from '@open-house/contract/core/endpoint';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { FOR_ANOTHER_VISIT } from '@open-house/contract/feedback/feedback';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { TOO_EARLY } from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import type { OutboxRules } from './outbox';

/** Phones store these names and arguments, so a later release must still be able to send them. */
const QUEUED_WRITES = {
  checkIn: visitsApi.checkIn,
  checkInByCode: visitsApi.checkInByCode,
  guest: visitsApi.addGuest,
  feedback: feedbackApi.save,
  feedbackByCode: feedbackApi.saveByCode,
  vote: favoritesApi.react,
  note: favoritesApi.saveNote,
  stopVote: toursApi.react,
  stopNote: toursApi.saveNote,
};

type Kind = keyof typeof QUEUED_WRITES;

export type QueuedWrite = { [K in Kind]: { kind: K; args: Args<(typeof QUEUED_WRITES)[K]> } }[Kind];

export const typedCodeOf = ({ args }: QueuedWrite): string | undefined =>
  'checkInCode' in args ? args.checkInCode : undefined;

const doorOf = (write: QueuedWrite): string | undefined =>
  'eventId' in write.args ? write.args.eventId : typedCodeOf(write);

export const isFeedback = (
  write: QueuedWrite,
): write is Extract<QueuedWrite, { kind: 'feedback' | 'feedbackByCode' }> =>
  write.kind === 'feedback' || write.kind === 'feedbackByCode';

export const QUEUED_WRITE_RULES: OutboxRules<QueuedWrite> = {
  dependsOn(write, earlier) {
    if (!isFeedback(write)) return false;
    if (earlier.kind !== 'checkIn' && earlier.kind !== 'checkInByCode') return false;
    const { visitId } = write.args;
    return visitId ? visitId === earlier.args.id : doorOf(write) === doorOf(earlier);
  },
  orphaned: FOR_ANOTHER_VISIT,
  notYet: TOO_EARLY,
};

export function sendQueuedWrite(call: Call, { kind, args }: QueuedWrite): Promise<unknown> {
  // With this clock's present time, the server can tell by how much its earlier one was off.
  return call<Endpoint>(QUEUED_WRITES[kind], { ...args, sentAt: new Date().toISOString() });
}
