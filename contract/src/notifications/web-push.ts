import { object, type InferType } from 'yup';
import { REQUIRED, text, typed } from '../core/fields';

const NOT_A_KEY = 'Send the key as the browser gave it.';

/** What a browser's `PushSubscription.toJSON()` gives. */
export const webPushSubscription = object({
  endpoint: text(2000)
    .matches(/^https?:\/\/[!-~]+$/, 'Send a web address.')
    .required(REQUIRED),
  keys: object({
    p256dh: typed()
      .matches(/^[\w-]{87}$/, NOT_A_KEY)
      .required(REQUIRED),
    auth: typed()
      .matches(/^[\w-]{22}$/, NOT_A_KEY)
      .required(REQUIRED),
  }).required(REQUIRED),
});
export type WebPushSubscription = InferType<typeof webPushSubscription>;
export type WebPushKeys = WebPushSubscription['keys'];
