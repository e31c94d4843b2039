import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';

/** A way for someone else to enter or see an account, which is off until its owner answers. */
export const pausedLink = object({
  id: reply.text,
  /** Who or what it leads to. */
  title: reply.text,
  /** What keeping it allows. */
  detail: reply.text,
});
export type PausedLink = InferType<typeof pausedLink>;

export const LINK_CANNOT_RESUME = refusal(
  409,
  'link_cannot_resume',
  'That has changed since it was paused. Remove it here, and set it up again if you want it.',
);
