import type { DoorForm } from '@open-house/contract/door-questions/door-question';
import { GUEST_WORDS, identitiesOffered } from '@open-house/contract/door/guest-words';
import { isAgentKind } from '@open-house/contract/visits/party';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { QuestionFields } from '@/features/door-questions/question-fields';
import { ContactFields } from '@/features/visits/contact-fields';
import { PartyFields } from '@/features/visits/party-fields';
import { Button } from '@/ui/button';
import { CheckboxField, ChoiceField, YES_NO } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { GuestAnswerFields } from './guest-answer-fields';
import type { GuestForm } from './use-guest-form';

// Autofill and the keyboard's suggestions would offer one guest's details to the next.
const FORGETFUL = { autoComplete: 'off', autoCorrect: false } as const;

interface GuestFieldsProps extends DoorForm {
  form: GuestForm;
  state: string;
}

export function GuestFields({
  form,
  state,
  namedFirst,
  questions,
}: GuestFieldsProps): ReactElement {
  const [isAnswering, setAnswering] = useState(false);
  const [anonymous, hasAgent, kind] = useWatch({
    control: form.control,
    name: ['anonymous', 'represented', 'kind'],
  });
  const isAgent = isAgentKind(kind);
  const represented = isAgent ? kind === 'agent_with_clients' : hasAgent;

  return (
    <>
      <ChoiceField
        form={form}
        name="anonymous"
        label={GUEST_WORDS.identity}
        options={identitiesOffered(namedFirst)}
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

      <PartyFields form={form} />
      {!isAgent && (
        <ChoiceField
          form={form}
          name="represented"
          label={GUEST_WORDS.represented}
          options={YES_NO}
        />
      )}
      {represented && !isAgent && (
        <TextField
          form={form}
          name="agentName"
          kind="words"
          label={GUEST_WORDS.agentName}
          {...FORGETFUL}
        />
      )}
      {represented && (
        <TextField
          form={form}
          name="agentPhone"
          kind="phone"
          label={GUEST_WORDS.agentPhone}
          hint={isAgent ? undefined : GUEST_WORDS.agentPromise}
          {...FORGETFUL}
        />
      )}
      {!anonymous && represented === false && <ContactFields form={form} isSharedDevice />}
      {!anonymous && (
        <CheckboxField form={form} name="hasHomeToSell" label={GUEST_WORDS.hasHomeToSell} />
      )}
      <QuestionFields form={form} questions={questions} anonymous={anonymous} />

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
