import { CLOSE_WINDOWS, QUESTIONS, type Question } from '@open-house/contract/buyers/buyer-profile';
import { QUESTION_LABELS } from '@open-house/contract/buyers/question-labels';
import { GUEST_WORDS } from '@open-house/contract/door/guest-words';
import { TEXT_CONSENT_WORDING } from '@open-house/contract/visits/check-in-rules';
import { guestIdentity, type GuestIdentity } from '@open-house/contract/visits/visit';
import type { VNode } from 'preact';
import { validate } from '../../http/read-request';
import {
  CheckboxField,
  ChoiceField,
  Form,
  HiddenField,
  MoreFields,
  TextField,
  type FormValues,
} from '../../pages/form';

const YES_NO = { true: 'Yes', false: 'No' };
/** A radio button cannot be unchecked, so taking an answer back is a choice of its own. */
const SKIP = { '': 'Skip' };

// These only hide, so a browser that lacks `:has` shows every field and still works.
export const SIGN_IN_STYLES = `
form:has([name=anonymous][value=true]:checked) .if-named,
form:has([name=anonymous][value=false]:checked) .if-anonymous,
form:has([name=represented][value=true]:not(:checked)) .if-represented,
form:has([name=represented][value=false]:not(:checked)) .if-unrepresented{display:none}
`;

const fieldOf = (question: Question): string => `answers.${question}`;

export function readSignInForm(form: FormValues): GuestIdentity {
  const answers = QUESTIONS.map((question) => [question, form[fieldOf(question)]] as const);
  return validate(guestIdentity, { ...form, answers: Object.fromEntries(answers) });
}

export function SignInForm({ ticket }: { ticket: string }): VNode {
  return (
    <Form submitLabel="Sign in" defaults={{ ticket, anonymous: 'true' }}>
      <HiddenField name="ticket" />
      <div class="field">
        <ChoiceField
          name="anonymous"
          label={GUEST_WORDS.identity}
          options={{ true: GUEST_WORDS.anonymously, false: GUEST_WORDS.byName }}
        />
        <p class="if-anonymous small muted">{GUEST_WORDS.anonymousPromise}</p>
        <p class="if-named small muted">{GUEST_WORDS.namedPromise}</p>
      </div>
      <div class="if-named">
        <TextField name="guestName" kind="name" label={GUEST_WORDS.guestName} />
      </div>

      <ChoiceField required name="represented" label={GUEST_WORDS.represented} options={YES_NO} />
      <div class="if-represented stack">
        <TextField name="agentName" kind="words" label={GUEST_WORDS.agentName} />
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
      </div>

      <MoreFields label={GUEST_WORDS.answers} names={QUESTIONS.map(fieldOf)}>
        {(['preapproved', 'firstTime'] as const).map((name) => (
          <ChoiceField
            name={fieldOf(name)}
            label={QUESTION_LABELS[name]}
            options={{ ...YES_NO, ...SKIP }}
          />
        ))}
        <TextField name="answers.downPayment" kind="decimal" label={QUESTION_LABELS.downPayment} />
        <TextField
          name="answers.monthsSearching"
          kind="whole"
          label={QUESTION_LABELS.monthsSearching}
        />
        <ChoiceField
          name="answers.closeWindow"
          label={QUESTION_LABELS.closeWindow}
          options={{ ...CLOSE_WINDOWS, ...SKIP }}
        />
        <p class="small muted">{GUEST_WORDS.answersCaution}</p>
      </MoreFields>
    </Form>
  );
}
