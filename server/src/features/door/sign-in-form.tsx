import { QUESTIONS } from '@open-house/contract/buyers/buyer-profile';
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
import { AnswerFields, fieldOf, YES_NO } from './answer-fields';

// These only hide, so a browser that lacks `:has` shows every field and still works.
export const SIGN_IN_STYLES = `
form:has([name=anonymous][value=true]:checked) .if-named,
form:has([name=anonymous][value=false]:checked) .if-anonymous,
form:has([name=represented][value=true]:not(:checked)) .if-represented,
form:has([name=represented][value=false]:not(:checked)) .if-unrepresented{display:none}
`;

export function readSignInForm(form: FormValues): GuestIdentity {
  const answers = QUESTIONS.map((question) => [question, form[fieldOf(question)]] as const);
  return validate(guestIdentity, { ...form, answers: Object.fromEntries(answers) });
}

export function SignInForm({ ticket, state }: { ticket: string; state: string }): VNode {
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
        <AnswerFields state={state} />
        <p class="small muted">{GUEST_WORDS.answersCaution}</p>
      </MoreFields>
    </Form>
  );
}
