import {
  describeAnswers,
  pickAnswers,
  QUESTIONS,
  type Question,
} from '@open-house/contract/buyers/buyer-profile';
import type { Position } from '@open-house/contract/core/fields';
import { parsePhone } from '@open-house/contract/core/phone';
import { formatSpan } from '@open-house/contract/core/time';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { identity, type Identity } from '@open-house/contract/visits/visit';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useConnection, useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { HomeHeading } from '@/features/listings/home-heading';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Column, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { PhoneConsentFields } from './phone-consent-fields';
import { reasonToHoldBack } from './privacy-advice';
import type { Arrival } from './use-arrival';
import { VisitorSummary } from './visitor-summary';

const IDENTITIES = [
  [true, 'Anonymously'],
  [false, 'With my name'],
] as const;

interface IdentityStepProps extends Arrival {
  position?: Position;
  onConfirm: () => void;
}

export function IdentityStep({ position, onConfirm, ...arrival }: IdentityStepProps): ReactElement {
  const { door, doorstep } = arrival;
  const { displayName, buyerProfile: profile } = useUser();
  const { outbox } = useConnection();
  const device = useDevice();
  const [chosenQuestions, setChosenQuestions] = useState<Question[]>();

  const form = useForm({
    schema: identity,
    defaults: { anonymous: true },
    onSubmit: (choices) => checkIn(choices),
  });
  const [anonymous, typedPhone, textConsent] = useWatch({
    control: form.control,
    name: ['anonymous', 'phone', 'textConsent'],
  });
  const answered = describeAnswers(profile ?? {});
  const holdBackReason = reasonToHoldBack(arrival, anonymous);
  const shown = chosenQuestions ?? (holdBackReason ? [] : QUESTIONS);
  const answers = pickAnswers(profile ?? {}, shown);
  const agent = profile?.agent ?? null;
  const isShowing = doorstep?.event.type === 'private';
  const hasMetOtherwise = anonymous ? doorstep?.metHostByName : doorstep?.metHostAnonymously;
  const agentLinksVisits = agent !== null && !doorstep?.hostIsOwnAgent && hasMetOtherwise;

  function chooseIdentity(isAnonymous: boolean): void {
    form.reset({ anonymous: isAnonymous });
    // A choice made under one identity may give the other away.
    if (reasonToHoldBack(arrival, isAnonymous)) setChosenQuestions(undefined);
  }

  async function checkIn(choices: Identity): Promise<void> {
    onConfirm();
    const visit = {
      ...choices,
      answers,
      id: device.newId(),
      checkedInAt: new Date().toISOString(),
    };
    const delivery = await outbox.submit(
      'eventId' in door
        ? { kind: 'checkIn', args: { ...visit, ...door, location: position } }
        : { kind: 'checkInByCode', args: { ...visit, ...door } },
      `Check-in at ${doorstep?.event.listing.address ?? 'an open house'}`,
    );
    device.haptics.confirm();
    router.replace({ pathname: '/feedback', params: { ...door, checkIn: delivery } });
  }

  return (
    <Screen
      title="Check in"
      footer={
        <Submit form={form} label={anonymous ? 'Check in anonymously' : 'Check in with my name'} />
      }
    >
      {doorstep && (
        <HomeHeading
          home={doorstep.event.listing}
          detail={formatSpan(doorstep.event, doorstep.event.listing.timeZone)}
        />
      )}
      <Choices
        label="How to sign in"
        options={IDENTITIES}
        value={anonymous}
        onChange={chooseIdentity}
      />
      {anonymous && isShowing && (
        <Notice text="The agent knows who asked for this showing; the seller doesn't. You get a one-off code, so your other visits stay anonymous." />
      )}

      <Section title="What the host will see">
        <Card role="group" aria-label="What the host will see">
          <VisitorSummary
            visitor={{
              anonymous,
              label: anonymous
                ? anonymousLabel(isShowing || !profile ? '•••••' : profile.anonCode)
                : displayName,
              profileSnapshot: answers,
              represented: agent !== null,
              buyerAgent: anonymous && doorstep?.hostIsOwnAgent ? null : agent,
              phone: typedPhone ? parsePhone(typedPhone) : null,
              textConsent: textConsent === true,
            }}
          />
        </Card>
        <Text size="small" color="muted">
          {anonymous
            ? 'The seller sees the same. Neither ever gets your name, phone or email.'
            : 'The seller sees the same, but never a phone number.'}
        </Text>
        {agentLinksVisits && (
          <Notice
            icon={EyeOff}
            tone="warning"
            text="Your agent's name also shows on your earlier visit, so this host could guess that both are yours."
          />
        )}
      </Section>

      {!anonymous && !agent && <PhoneConsentFields form={form} />}
      {answered.length > 0 && (
        <Section title="Answers to share">
          {holdBackReason && <Notice icon={EyeOff} tone="warning" text={holdBackReason} />}
          <Column gap={0}>
            {answered.map(({ question, text }) => (
              <Toggle
                key={question}
                label={text}
                isOn={shown.includes(question)}
                onChange={(isOn) =>
                  setChosenQuestions(
                    isOn ? [...shown, question] : shown.filter((other) => other !== question),
                  )
                }
              />
            ))}
          </Column>
        </Section>
      )}
      {doorstep && (
        <Text size="small" color="muted">
          {agencyNotice(doorstep.event.listing.state)}
        </Text>
      )}
    </Screen>
  );
}
