import type { InferType } from 'yup';
import { blocksOf, permission } from '../consents/permission';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

/** Why someone cannot be texted. */
export const TEXT_BLOCKS = {
  ...blocksOf('texts'),
  anonymous: 'Signed in anonymously',
  others_lead: "Another agent's lead",
  left_out: 'Left out of the figures',
  no_phone: 'No phone number',
  told_in_app: 'Gets this alert in the app',
  too_late: 'Not invited: the event is over or was cancelled',
};

export const RECORDED_CONSENT_WORDING = 'This person told me that I may text them at this number.';

export const textPermission = permission.shape({
  block: reply.oneOf(valuesOf(TEXT_BLOCKS)).nullable(),
});
export type TextPermission = InferType<typeof textPermission>;
