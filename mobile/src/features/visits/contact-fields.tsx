import { GUEST_WORDS } from '@open-house/contract/door/guest-words';
import {
  EMAIL_CONSENT_WORDING,
  TEXT_CONSENT_WORDING,
} from '@open-house/contract/visits/check-in-rules';
import type { Identity } from '@open-house/contract/visits/visit';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { CheckboxField } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';

interface ContactFieldsProps<Values extends Identity> {
  form: Form<Values>;
  /** Turns autofill off, which would offer one guest's details to the next. */
  isSharedDevice?: boolean;
}

/** Only for a named visitor who has no agent. */
export function ContactFields<Values extends Identity>({
  form,
  isSharedDevice,
}: ContactFieldsProps<Values>): ReactElement {
  return (
    <>
      <TextField
        form={form}
        name={'phone' as Path<Values>}
        kind="phone"
        label={GUEST_WORDS.phone}
        autoComplete={isSharedDevice ? 'off' : 'tel'}
      />
      <CheckboxField
        form={form}
        name={'textConsent' as Path<Values>}
        label={GUEST_WORDS.textConsent}
        hint={TEXT_CONSENT_WORDING}
      />
      <TextField
        form={form}
        name={'email' as Path<Values>}
        kind="email"
        label={GUEST_WORDS.email}
        autoComplete={isSharedDevice ? 'off' : 'email'}
      />
      <CheckboxField
        form={form}
        name={'emailConsent' as Path<Values>}
        label={GUEST_WORDS.emailConsent}
        hint={EMAIL_CONSENT_WORDING}
      />
    </>
  );
}
