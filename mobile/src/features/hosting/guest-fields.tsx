import { GUEST_WORDS, identitiesOffered } from '@open-house/contract/door/guest-words';
import type { GuestIdentity } from '@open-house/contract/visits/visit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PhoneConsentFields } from '@/features/visits/phone-consent-fields';
import { Button } from '@/ui/button';
import { ChoiceField, YES_NO } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { GuestAnswerFields } from './guest-answer-fields';

// Autofill and the keyboard's suggestions would offer one guest's details to the next.
const FORGETFUL = { autoComplete: 'off', autoCorrect: false } as const;

export function GuestFields({
  form,
  state,
}: {
  form: Form<GuestIdentity>;
  state: string;
}): ReactElement {
  const [isAnswering, setAnswering] = useState(false);
  const [anonymous, represented] = useWatch({
    control: form.control,
    name: ['anonymous', 'represented'],
  });

  return (
    <>
      <ChoiceField
        form={form}
        name="anonymous"
        label={GUEST_WORDS.identity}
        options={identitiesOffered(false)}
        hint={anonymous ? GUEST_WORDS.anonymousPromise : GUEST_WORDS.namedPromise}
      />
      {!anonymous && (
        <TextField
          form={form}
          name="guestName"
          kind="words"
          label={GUEST_WORDS.guestName}
          {...FORGETFUL}
        />
      )}

      <ChoiceField
        form={form}
        name="represented"
        label={GUEST_WORDS.represented}
        options={YES_NO}
      />
      {represented && (
        <>
          <TextField
            form={form}
            name="agentName"
            kind="words"
            label={GUEST_WORDS.agentName}
            {...FORGETFUL}
          />
          <TextField
            form={form}
            name="agentPhone"
            kind="phone"
            label={GUEST_WORDS.agentPhone}
            hint={GUEST_WORDS.agentPromise}
            {...FORGETFUL}
          />
        </>
      )}
      {!anonymous && represented === false && <PhoneConsentFields form={form} isSharedDevice />}

      {isAnswering ? (
        <Section title={GUEST_WORDS.answers}>
          <GuestAnswerFields form={form} state={state} />
          <Text size="small" color="muted">
            {GUEST_WORDS.answersCaution}
          </Text>
        </Section>
      ) : (
        <Button
          kind="secondary"
          compact
          icon={Plus}
          label={GUEST_WORDS.answers}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setAnswering(true)}
        />
      )}
    </>
  );
}
