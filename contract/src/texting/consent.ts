import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

/** Why someone cannot be texted. */
export const TEXT_BLOCKS = {
  anonymous: 'Signed in anonymously',
  represented: 'Has an agent, so contact goes through them',
  others_lead: "Another agent's lead",
  no_phone: 'No phone number',
  no_consent: "Hasn't agreed to texts",
  declined: "Didn't agree to texts at sign-in",
  opted_out: 'Opted out of texts',
  told_in_app: 'Gets this alert in the app',
  too_late: 'Not invited: the event is over or was cancelled',
};

export const RECORDED_CONSENT_WORDING = 'This person told me that I may text them at this number.';

/** Where one phone number stands with one agent. */
export const textPermission = object({
  block: reply.oneOf(valuesOf(TEXT_BLOCKS)).nullable(),
  consent: object({ wording: reply.text, givenAt: reply.text, byAgent: reply.flag }).nullable(),
  optedOutAt: reply.textOrNull,
});
export type TextPermission = InferType<typeof textPermission>;
