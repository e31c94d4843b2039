import type { Call } from '@open-house/contract/core/client';
import type { Args, Endpoint } from '@open-house/contract/core/endpoint';
import { refusal, refuse } from '@open-house/contract/core/errors';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import type { AttachmentKind } from '@open-house/contract/messages/message';
import type { Device } from '../device/device';
import type { Outbox, OutboxEntry } from './outbox';

/** Phones store these names and arguments, so a later release must still be able to send them. */
const OPENINGS = {
  agent: messagesApi.openWithAgent,
  client: messagesApi.openWithClient,
  sellers: messagesApi.openWithSellers,
  agents: messagesApi.openBetweenAgents,
  visit: messagesApi.openAboutVisit,
};
type Openings = typeof OPENINGS;

/** Says which thread is meant, where there may be no signal to ask for its id. */
export type Opening = {
  [With in keyof Openings]: { with: With } & Args<Openings[With]>;
}[keyof Openings];

export type Destination = { threadId: string } | Opening;

export interface QueuedMessage {
  id: string;
  to: Destination;
  text: string;
  listingId?: string;
  /** Its file is kept under the message's id. */
  attachment?: { kind: AttachmentKind; name: string };
}

const FILE_GONE = refusal(410, 'file_gone', 'The file is no longer on this device.');

/** A line of their own, so that a large photo never holds up a check-in. */
export const messageLineOf = (accountId: string): string => `messages-${accountId}`;

/** A question to a host has no thread until its check-in has got through. */
export const awaitsCheckIn = (to: Destination, unsent: OutboxEntry[]): boolean =>
  'visitId' in to &&
  unsent.some(({ args, refusal }) => !refusal && 'id' in args && args.id === to.visitId);

export async function threadIdOf(call: Call, to: Destination): Promise<string> {
  if ('threadId' in to) return to.threadId;
  const opened: unknown = await call<Endpoint>(OPENINGS[to.with], to);
  return (opened as { threadId: string }).threadId;
}

export async function sendQueuedMessage(
  { keptFiles }: Pick<Device, 'keptFiles'>,
  { call, upload }: Record<'call' | 'upload', Call>,
  { id, to, text, listingId, attachment }: QueuedMessage,
): Promise<void> {
  const message = { id, text, threadId: await threadIdOf(call, to) };
  if (!attachment) return void (await call(messagesApi.send, { ...message, listingId }));
  const file = (await keptFiles.read(id, attachment.name)) ?? refuse(FILE_GONE);
  await upload(messagesApi.sendFile, { ...message, kind: attachment.kind, file });
  await keptFiles.remove(id);
}

export async function discardMessage(
  { keptFiles }: Pick<Device, 'keptFiles'>,
  line: Outbox<QueuedMessage>,
  entry: OutboxEntry<QueuedMessage>,
): Promise<void> {
  await line.dismiss(entry);
  if (entry.attachment) await keptFiles.remove(entry.id);
}
