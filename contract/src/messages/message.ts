import { object, type InferType } from 'yup';
import { choice, CHOOSE_ONE, id, REQUIRED, text } from '../core/fields';
import { reply } from '../core/reply';
import { listingCard } from '../listings/listing';

export const MAX_MESSAGE_CHARACTERS = 4000;
export const MAX_ATTACHMENT_MEGABYTES = 25;
export const MESSAGES_PER_PAGE = 50;

const ATTACHMENT_KINDS = ['photo', 'pdf'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

const WRITE_SOMETHING = 'Write a message.';

/** The sender makes the id, and the same id again sends nothing more. */
const draft = object({ id: id.required(REQUIRED), text: text(MAX_MESSAGE_CHARACTERS) });

export const textInput = draft.shape({
  text: text(MAX_MESSAGE_CHARACTERS).required(WRITE_SOMETHING),
});

export const messageInput = draft.shape({
  /** A home to show as a card. */
  listingId: id,
  text: text(MAX_MESSAGE_CHARACTERS).when('listingId', ([listingId], words) =>
    listingId ? words : words.required(WRITE_SOMETHING),
  ),
});
export type MessageInput = InferType<typeof messageInput>;

export const attachmentInput = draft.shape({ kind: choice(ATTACHMENT_KINDS).required(CHOOSE_ONE) });

export const message = object({
  id: reply.text,
  threadId: reply.text,
  /** Its place in the reader's own log, which counts nothing that others alone received. */
  position: reply.number,
  isOwn: reply.flag,
  /** Null for a visitor. */
  senderName: reply.textOrNull,
  text: reply.text,
  /** Null too once the home is no longer public. */
  home: listingCard.nullable(),
  attachment: object({ kind: reply.oneOf(ATTACHMENT_KINDS), name: reply.text }).nullable(),
  /** By an admin. It then holds nothing. */
  isHidden: reply.flag,
  /** When it reached the server. */
  sentAt: reply.text,
});
export type Message = InferType<typeof message>;

type Content = Pick<Message, 'text' | 'attachment' | 'isHidden' | 'home'>;

/** One line for a message, wherever only words fit. */
export function previewOf({ text, attachment, home, isHidden }: Content): string {
  if (isHidden) return 'An admin hid this message.';
  if (text) return text;
  if (attachment) return attachment.kind === 'photo' ? 'Photo' : attachment.name;
  return home?.address ?? 'A home that is no longer listed';
}
