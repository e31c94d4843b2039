import { object, type InferType } from 'yup';
import { refusal, type Refusal } from '../core/errors';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { listingBrief } from '../listings/listing';

export const MAX_DOCUMENT_MEGABYTES = 20;
export const MAX_VERSIONS = 20;

export const TOO_MANY_VERSIONS = refusal(
  409,
  'too_many_versions',
  `An item holds at most ${MAX_VERSIONS} versions. Add a new item for this one.`,
);
export const NO_DOCUMENT = refusal(
  409,
  'no_document',
  'Attach a PDF before you deliver it in the app.',
);
export const PAPER_ONLY = refusal(
  409,
  'paper_only',
  'This one may not be kept in the app. Record only that it was signed.',
);
export const NO_VISITORS = refusal(409, 'no_visitors', 'Nobody has checked in here yet.');
export const NO_ACCEPTED_BUYER = refusal(
  409,
  'no_accepted_buyer',
  'No buyer has joined yet. Invite them from the closing tracker.',
);

export const DOCUMENT_MUST_STAY = refusal(
  409,
  'document_must_stay',
  'This version was delivered, so it stays in the record. Attach a new one in its place.',
);

export const SIGNATURE_CHANGED = refusal(
  409,
  'signature_changed',
  'How you would sign has changed. Look again before you acknowledge.',
);

export const COPY_STATUSES = {
  waiting: 'To acknowledge',
  acknowledged: 'Acknowledged',
  replaced: 'Replaced',
  read_only: 'To read',
  not_needed: 'No longer needed',
};
export type CopyStatus = keyof typeof COPY_STATUSES;

export const WHY_NOT_ACKNOWLEDGED: Partial<Record<CopyStatus, Refusal>> = {
  replaced: refusal(
    409,
    'document_replaced',
    'The agent has replaced this with a newer version, so there is nothing to acknowledge here.',
  ),
  not_needed: refusal(
    409,
    'no_longer_buying',
    'You are no longer buying this home, so there is nothing to acknowledge.',
  ),
  read_only: refusal(
    409,
    'would_identify_you',
    'This one is only to read for now. The same people deal with you by name, and acknowledging under your code as well could give you away.',
  ),
};

/** One version of an item's PDF. */
export const disclosureDocument = object({
  id: reply.text,
  version: reply.number,
  fileName: reply.text,
  sha256: reply.text,
  attachedAt: reply.text,
  /** It went out through the app, so it cannot be removed. */
  wasDelivered: reply.flag,
});
export type DisclosureDocument = InferType<typeof disclosureDocument>;

/** A document as delivered to one buyer. Only they and their agent ever see it in this shape. */
export const deliveredCopy = object({
  id: reply.text,
  documentId: reply.text,
  title: reply.text,
  version: reply.number,
  fileName: reply.text,
  sha256: reply.text,
  listing: listingBrief,
  buyerName: reply.text,
  /** What the listing's side reads on the acknowledgement: the name, or "Buyer #K7M2Q". */
  signature: reply.text,
  anonymous: reply.flag,
  status: reply.oneOf(valuesOf(COPY_STATUSES)),
  deliveredAt: reply.text,
  acknowledgedAt: reply.textOrNull,
});
export type DeliveredCopy = InferType<typeof deliveredCopy>;
