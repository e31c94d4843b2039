import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { CHOOSE_ONE, id, instant, REQUIRED, text, typed, yesNo } from '../core/fields';
import { phone } from '../core/phone';
import { reply } from '../core/reply';
import { sharedAlert } from './alert';
import { MAX_EMERGENCY_CONTACTS, safetyPlan } from './plan';
import { point } from './whereabouts';

export const CONTACTS_FULL = refusal(
  409,
  'contacts_full',
  `You can have ${MAX_EMERGENCY_CONTACTS} emergency contacts. Remove one first.`,
);
export const TOO_MANY_NUMBERS = refusal(
  429,
  'too_many_numbers',
  "You've added many different numbers this week. Try again in a few days.",
);
export const ALERT_TAKEN = refusal(
  409,
  'alert_taken',
  'That alert could not be saved. Hold the button again.',
);
export const LATE_POINT = refusal(409, 'late_point', 'A newer position is already known.');
export const NOT_WATCHED = refusal(
  409,
  'not_watched',
  'A position is kept only during an event, a safety timer or an alert.',
);

const alertToken = typed().matches(/^[\w-]{22,64}$/, 'Send 22 to 64 random letters and digits.');

const changingPlan = { output: safetyPlan, topics: ['safety'] } as const;

export const safetyApi = defineEndpoints({
  plan: {
    method: 'GET',
    path: '/me/safety',
    summary: 'Your emergency contacts, hosted events, timer and open alert',
    access: 'trustedHost',
    isEssential: true,
    output: safetyPlan,
    topics: ['safety', 'events', 'tours', 'listings', 'notifications', 'accounts'],
  },
  addContact: {
    ...changingPlan,
    method: 'POST',
    path: '/me/emergency-contacts',
    summary:
      'Add an emergency contact, who gets any open alert, or rename the one with this number',
    access: 'trustedHost',
    input: object({ name: text(60).required(REQUIRED), phone: phone.required(REQUIRED) }),
  },
  removeContact: {
    ...changingPlan,
    method: 'DELETE',
    path: '/me/emergency-contacts/:emergencyContactId',
    summary: 'Remove an emergency contact, who loses any open alert',
    access: 'contactKeeper',
  },
  setTimer: {
    ...changingPlan,
    method: 'PUT',
    path: '/me/safety-timer',
    summary: 'Turn the safety timer on or off, for every event that you host',
    access: 'trustedHost',
    input: object({ isOn: yesNo.required(CHOOSE_ONE) }),
  },
  raiseAlert: {
    ...changingPlan,
    method: 'POST',
    path: '/me/alerts',
    summary: 'Alert your emergency contacts. The same id again changes nothing.',
    access: 'agent',
    isEssential: true,
    input: object({
      id: id.required(REQUIRED),
      /** The phone makes it, so that the text can hold the link before the server has heard. */
      token: alertToken.required(REQUIRED),
      isTest: yesNo,
      /** The all-clear was given while this waited for a signal, so nobody is told. */
      isOver: yesNo,
      eventId: id,
      point: point.nullable().default(undefined).optional(),
      firedAt: instant,
      sentAt: instant,
    }),
  },
  saySafe: {
    ...changingPlan,
    method: 'POST',
    path: '/me/all-clear',
    summary: 'Clear your alerts so far, and answer the timers of ended events and the one named',
    access: 'agent',
    isEssential: true,
    input: object({ alertId: id, eventId: id, saidAt: instant, sentAt: instant }),
  },
  reportPoint: {
    method: 'PUT',
    path: '/me/position',
    summary: 'Replace the one position that is kept for an alert',
    access: 'agent',
    isEssential: true,
    input: point.shape({ sentAt: instant }),
    output: object({ isHosting: reply.flag }),
  },
  incoming: {
    method: 'GET',
    path: '/me/incoming-alert',
    summary: 'The newest open alert that was sent to you, else a test of the last two minutes',
    access: 'signedIn',
    isEssential: true,
    output: object({ alertId: reply.textOrNull, isTest: reply.flag }),
    topics: ['safety'],
  },
  alert: {
    method: 'GET',
    path: '/alerts/:alertId',
    summary: 'An alert that was sent to you, with the latest position',
    access: 'alertRecipient',
    isEssential: true,
    output: sharedAlert,
    topics: ['safety'],
  },
});
