import { GUEST_WORDS } from '@open-house/contract/door/guest-words';
import { TEXT_CONSENT_WORDING } from '@open-house/contract/visits/check-in-rules';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { CheckboxField } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';

interface Reachable {
  phone?: string | null;
  textConsent?: boolean | null;
}

interface PhoneConsentFieldsProps<Values extends Reachable> {
  form: Form<Values>;
  /** Turns autofill off, which would offer one guest's number to the next. */
  isSharedDevice?: boolean;
}

/** Only for a named visitor who has no agent. */
export function PhoneConsentFields<Values extends Reachable>({
  form,
  isSharedDevice,
}: PhoneConsentFieldsProps<Values>): ReactElement {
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
    </>
  );
}
