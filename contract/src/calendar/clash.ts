import { object, type InferType } from 'yup';
import { reply } from '../core/reply';

/** Something that an agent should know of before they book a time. */
export const clash = object({
  /** An event that they host, a client's showing, a tour, or the seller's blocked time. */
  kind: reply.oneOf(['hosting', 'client', 'tour', 'blocked']),
  start: reply.text,
  end: reply.text,
  address: reply.text,
});
export type Clash = InferType<typeof clash>;
