import { mixed, object, type InferType, type Schema } from 'yup';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, email, REQUIRED, text } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

export const CRM_KINDS = {
  follow_up_boss: 'Follow Up Boss',
  email: 'Lead email address',
  webhook: 'Webhook',
};
export type CrmKind = keyof typeof CRM_KINDS;

export const NO_CRM = refusal(409, 'no_crm', 'Connect a CRM first.');
export const CRM_UNAVAILABLE = refusal(
  409,
  'crm_unavailable',
  "This server isn't set up for that.",
);
export const TEST_LEAD_FAILED = refusal(422, 'test_lead_failed', 'The test lead did not arrive.');
export const NOT_HTTPS = refusal(400, 'not_https', 'Enter an address that starts with https://');

const onlyFor = <Field extends Schema>(wanted: CrmKind, field: Field): Field =>
  field.when('kind', ([kind], schema: Schema) =>
    kind === wanted ? (schema.required(REQUIRED) as Schema) : mixed().nullable().strip(),
  );

export const connectionInput = object({
  kind: choice(valuesOf(CRM_KINDS)).required(CHOOSE_ONE),
  apiKey: onlyFor('follow_up_boss', text(200).matches(/^[\w-]{16,}$/, 'Paste the whole key.')),
  address: onlyFor('email', email),
  url: onlyFor('webhook', text(2000).matches(/^https?:\/\/\S+$/i, NOT_HTTPS.message)),
});
export type ConnectionInput = InferType<typeof connectionInput>;

export const crmConnection = object({
  kind: reply.oneOf(valuesOf(CRM_KINDS)),
  /** Enough to know it by, and no secret. */
  label: reply.text,
  /** Why no lead goes out. A test lead that arrives, or new details, clear it. */
  problem: reply.textOrNull,
  connectedAt: reply.text,
  testedAt: reply.textOrNull,
});
export type CrmConnection = InferType<typeof crmConnection>;
