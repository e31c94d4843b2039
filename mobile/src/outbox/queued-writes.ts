import type { Call } from '@open-house/contract/core/client';
import type { Args, Endpoint } from '@open-house/contract/core/endpoint';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';

/** Phones store these names and arguments, so a later release must still be able to send them. */
const QUEUED_WRITES = {
  checkIn: visitsApi.checkIn,
  checkInByCode: visitsApi.checkInByCode,
  guest: visitsApi.addGuest,
  feedback: feedbackApi.save,
  feedbackByCode: feedbackApi.saveByCode,
};

type Kind = keyof typeof QUEUED_WRITES;

export type QueuedWrite = { [K in Kind]: { kind: K; args: Args<(typeof QUEUED_WRITES)[K]> } }[Kind];

export async function sendQueuedWrite(call: Call, { kind, args }: QueuedWrite): Promise<void> {
  // With this clock's present time, the server can tell by how much its earlier one was off.
  await call<Endpoint>(QUEUED_WRITES[kind], { ...args, sentAt: new Date().toISOString() });
}
