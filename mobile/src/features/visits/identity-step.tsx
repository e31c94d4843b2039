import {
  describeAnswers,
  pickAnswers,
  type Question,
} from '@open-house/contract/buyers/buyer-profile';
import { questionsSharedIn, whyStateHoldsBack } from '@open-house/contract/compliance/held-back';
import type { Position } from '@open-house/contract/core/fields';
import { parsePhone } from '@open-house/contract/core/phone';
import { withDoorAnswers, withQuestions } from '@open-house/contract/door-questions/asking';
import { USUAL_DOOR_FORM } from '@open-house/contract/door-questions/door-question';
import { agencyNotice } from '@open-house/contract/door/agency-notice';
import { GUEST_WORDS, identitiesOffered } from '@open-house/contract/door/guest-words';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import { identity, type Identity } from '@open-house/contract/visits/visit';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { QuestionFields } from '@/features/door-questions/question-fields';
import { useQueuedWrite } from '@/outbox/use-queued-write';
import { Card } from '@/ui/card';
import { CheckboxField, Choices } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Column, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ContactFields } from './contact-fields';
import { EventHome } from './event-home';
import { ONE_BUYER, PartyFields } from './party-fields';
import { cautions, describeSellersView, reasonToHoldBack } from './privacy-advice';
import type { Arrival } from './use-arrival';
import { VisitorSummary } from './visitor-summary';

interface IdentityStepProps extends Arrival {
  position?: Position;
  onConfirm: () => void;
}

export function IdentityStep({ position, onConfirm, ...arrival }: IdentityStepProps): ReactElement {
  const { door, doorstep } = arrival;
  // A signal that returns must not add answers to a preview that the buyer has already read.
  const [isCurrent] = useState(arrival.isCurrent);
  const { displayName, buyerProfile: profile } = useUser();
  const queue = useQueuedWrite();
  const device = useDevice();
  const { replace } = useScreenRouter();
  const [chosenQuestions, setChosenQuestions] = useState<Question[]>();

  // As they stood when the form opened, since a changed question would drop its answer.
  const [{ namedFirst, questions }] = useState(doorstep?.form ?? USUAL_DOOR_FORM);

  const form = useForm({
    schema: withQuestions(identity, questions),
    defaults: { anonymous: !namedFirst, ...ONE_BUYER },
    onSubmit: (choices) => checkIn(withDoorAnswers(choices)),
  });
  const typed = useWatch({ control: form.control });
  const anonymous = typed.anonymous !== false;
  const party = {
    kind: typed.kind ?? ONE_BUYER.kind,
    partySize: typed.partySize ?? ONE_BUYER.partySize,
  };
  const answered = describeAnswers(profile ?? {});
  const agent = profile?.agent ?? null;
  const circumstances = { doorstep, isCurrent, anonymous, hasAgent: agent !== null };
  const state = doorstep?.event.listing.state;
  const whyAllHeldBack = reasonToHoldBack(circumstances);
  const holdBackReason = whyAllHeldBack ?? whyStateHoldsBack(state);
  const shown = chosenQuestions ?? (whyAllHeldBack ? [] : questionsSharedIn(state));
  const answers = pickAnswers(profile ?? {}, shown);
  const represented = agent !== null || party.kind === 'agent_with_clients';
  const isShowing = doorstep?.event.type === 'private';

  function chooseIdentity(isAnonymous: boolean): void {
    form.reset({ anonymous: isAnonymous, ...party });
    // A choice made under one identity may give the other away.
    if (reasonToHoldBack({ ...circumstances, anonymous: isAnonymous }))
      setChosenQuestions(undefined);
  }

  async function checkIn(choices: Identity): Promise<void> {
    onConfirm();
    const visit = {
      ...choices,
      answers,
      id: device.newId(),
      checkedInAt: new Date().toISOString(),
    };
    await queue(
      'eventId' in door
        ? { kind: 'checkIn', args: { ...visit, ...door, location: position } }
        : { kind: 'checkInByCode', args: { ...visit, ...door } },
      `Check-in at ${doorstep?.event.listing.address ?? 'an open house'}`,
    );
    device.haptics.confirm();
    replace({ pathname: '/feedback', params: { ...door, newVisitId: visit.id } });
  }

  return (
    <Screen
      title="Check in"
      footer={
        <Submit form={form} label={anonymous ? 'Check in anonymously' : 'Check in with my name'} />
      }
    >
      {doorstep && <EventHome event={doorstep.event} />}
      <Choices
        label="How to sign in"
        options={identitiesOffered(namedFirst)}
        value={anonymous}
        onChange={chooseIdentity}
      />
      {cautions(circumstances).map((text) => (
        <Notice key={text} icon={Eye} tone="warning" text={text} />
      ))}

      <Section title="What the host will see">
        <Card role="group" aria-label="What the host will see">
          <VisitorSummary
            visitor={{
              anonymous,
              label: anonymous
                ? anonymousLabel(isShowing || !profile ? '•••••' : profile.anonCode)
                : displayName,
              profileSnapshot: answers,
              represented,
              ...party,
              buyerAgent: anonymous && doorstep?.hostIsOwnAgent ? null : agent,
              phone: typed.phone && !represented ? parsePhone(typed.phone) : null,
              textConsent: typed.textConsent === true,
              email: (!represented && typed.email) || null,
              emailConsent: typed.emailConsent === true,
              hasHomeToSell: typed.hasHomeToSell === true,
              doorAnswers: questions.flatMap(({ id, prompt }) => {
                const answer = typed.asked?.[id];
                return answer ? { question: prompt, answer } : [];
              }),
            }}
          />
        </Card>
        <Text size="small" color="muted">
          {describeSellersView(circumstances)}
        </Text>
      </Section>

      <PartyFields form={form} />
      {!anonymous && !represented && <ContactFields form={form} />}
      {!anonymous && (
        <CheckboxField form={form} name="hasHomeToSell" label={GUEST_WORDS.hasHomeToSell} />
      )}
      <QuestionFields form={form} questions={questions} anonymous={anonymous} />
      {answered.length > 0 && (
        <Section title="Answers to share">
          {holdBackReason && <Notice icon={EyeOff} text={holdBackReason} />}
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
