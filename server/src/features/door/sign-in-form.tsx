import { QUESTIONS } from '@open-house/contract/buyers/buyer-profile';
import { withDoorAnswers, withQuestions } from '@open-house/contract/door-questions/asking';
import type { DoorForm, DoorQuestion } from '@open-house/contract/door-questions/door-question';
import { GUEST_WORDS, identitiesOffered } from '@open-house/contract/door/guest-words';
import {
  EMAIL_CONSENT_WORDING,
  TEXT_CONSENT_WORDING,
} from '@open-house/contract/visits/check-in-rules';
import { describePartySize, LARGEST_PARTY, VISITOR_KINDS } from '@open-house/contract/visits/party';
import { guestIdentity, type GuestIdentity } from '@open-house/contract/visits/visit';
import type { VNode } from 'preact';
import { idsOf } from '../../db/any-of';
import { validate } from '../../http/read-request';
import {
  CheckboxField,
  ChoiceField,
  Form,
  HiddenField,
  MoreFields,
  SelectField,
  TextField,
  type FormValues,
} from '../../pages/form';
import { CRAMPED } from '../../pages/styles';
import { AnswerFields, fieldOf, YES_NO } from './answer-fields';
import { QuestionFields } from './question-fields';

const PARTY_SIZES = Array.from({ length: LARGEST_PARTY }, (_, index): [string, string] => [
  String(index + 1),
  describePartySize(index + 1),
]);

const ALONE = ':has(option[value=agent]:checked)';
const WITH_CLIENTS = ':has(option[value=agent_with_clients]:checked)';

// These only hide, so a browser that lacks `:has` shows every field and still works.
export const SIGN_IN_STYLES = `
form:has([name=anonymous][value=true]:checked) .if-named,
form:has([name=anonymous][value=false]:checked) .if-anonymous,
form:is(${ALONE},${WITH_CLIENTS}) .unless-agent,
form:not(${WITH_CLIENTS}):has([name=represented][value=true]:not(:checked)) .if-represented,
form:not(${ALONE}):has([name=represented][value=false]:not(:checked)) .if-unrepresented,
form${ALONE} .if-represented,
form${WITH_CLIENTS} .if-unrepresented{display:none}
.party{display:grid;grid-template-columns:3fr 2fr;gap:12px;align-items:start}
@media ${CRAMPED}{.party{grid-template-columns:1fr}}
.host{justify-content:space-between}
.host .button{flex:none;width:auto;min-height:44px;padding:0 20px;border-radius:22px}
`;

export function readSignInForm(form: FormValues, questions: DoorQuestion[]): GuestIdentity {
  const group = (prefix: string, names: string[]): FormValues =>
    Object.fromEntries(names.map((name) => [name, form[`${prefix}.${name}`]]));
  const hasAnswers = QUESTIONS.some((question) => fieldOf(question) in form);
  const fields = Object.assign({}, form, {
    answers: hasAnswers ? group('answers', QUESTIONS) : undefined,
    asked: group('asked', idsOf(questions)),
  });
  return withDoorAnswers(validate(withQuestions(guestIdentity, questions), fields));
}

export function SignInForm({
  ticket,
  state,
  namedFirst,
  questions,
}: DoorForm & { ticket: string; state: string }): VNode {
  return (
    <Form submitLabel="Sign in" defaults={{ ticket, anonymous: String(!namedFirst) }}>
      <HiddenField name="ticket" />
      <div class="field">
        <ChoiceField
          name="anonymous"
          label={GUEST_WORDS.identity}
          options={identitiesOffered(namedFirst).map(([value, words]): [string, string] => [
            String(value),
            words,
          ])}
        />
        <p class="if-anonymous small muted">{GUEST_WORDS.anonymousPromise}</p>
        <p class="if-named small muted">{GUEST_WORDS.namedPromise}</p>
      </div>
      <div class="if-named">
        <TextField name="guestName" kind="name" label={GUEST_WORDS.guestName} />
      </div>

      <div class="party">
        <SelectField name="kind" label={GUEST_WORDS.kind} options={VISITOR_KINDS} />
        <SelectField name="partySize" label={GUEST_WORDS.partySize} options={PARTY_SIZES} />
      </div>

      <div class="unless-agent">
        <ChoiceField name="represented" label={GUEST_WORDS.represented} options={YES_NO} />
      </div>
      <div class="if-represented stack">
        <div class="unless-agent">
          <TextField name="agentName" kind="words" label={GUEST_WORDS.agentName} />
        </div>
        <TextField
          name="agentPhone"
          kind="othersPhone"
          label={GUEST_WORDS.agentPhone}
          hint={GUEST_WORDS.agentPromise}
        />
      </div>
      <div class="if-named if-unrepresented stack">
        <TextField name="phone" kind="phone" label={GUEST_WORDS.phone} />
        <CheckboxField
          name="textConsent"
          label={GUEST_WORDS.textConsent}
          hint={TEXT_CONSENT_WORDING}
        />
        <TextField name="email" kind="email" label={GUEST_WORDS.email} />
        <CheckboxField
          name="emailConsent"
          label={GUEST_WORDS.emailConsent}
          hint={EMAIL_CONSENT_WORDING}
        />
      </div>
      <div class="if-named">
        <CheckboxField name="hasHomeToSell" label={GUEST_WORDS.hasHomeToSell} />
      </div>
      <QuestionFields questions={questions} />

      <MoreFields label={GUEST_WORDS.answers} names={QUESTIONS.map(fieldOf)}>
        <AnswerFields state={state} />
        <p class="small muted">{GUEST_WORDS.answersCaution}</p>
      </MoreFields>
    </Form>
  );
}
