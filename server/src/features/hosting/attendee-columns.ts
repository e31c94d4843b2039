import { CLOSE_WINDOWS } from '@open-house/contract/buyers/buyer-profile';
import { splitName } from '@open-house/contract/contacts/contact';
import { formatPhone } from '@open-house/contract/core/phone';
import { toWallClock } from '@open-house/contract/core/wall-clock';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { INTERESTS, PRICE_OPINIONS } from '@open-house/contract/feedback/feedback';
import type { Attendee } from '@open-house/contract/visits/attendee';
import { VISITOR_KINDS } from '@open-house/contract/visits/party';
import type { CsvColumns } from '../../files/write-csv';
import type { GuardedEvent } from '../events/access';
import { DELETED_ACCOUNT_LABEL } from '../visits/attendees';

function yesOrNo(answer: boolean | null | undefined): string | null {
  if (answer == null) return null;
  return answer ? 'Yes' : 'No';
}

/** "Buyer #K7M2Q" and "Former user" are no names, and stay whole. */
function namePartsOf({ label, anonymous }: Attendee): string[] {
  return anonymous || label === DELETED_ACCOUNT_LABEL ? [label] : splitName(label);
}

/** The first headings are those that CRMs match by themselves. */
export function attendeeColumns({ type, address, timeZone }: GuardedEvent): CsvColumns<Attendee> {
  return {
    'First Name': (attendee) => namePartsOf(attendee)[0],
    'Last Name': (attendee) => namePartsOf(attendee)[1],
    Phone: ({ phone }) => phone && formatPhone(phone),
    'Text Consent': ({ textConsent }) => yesOrNo(textConsent),
    'Lead Source': () => EVENT_TYPES[type],
    Property: () => address,
    'Checked In': ({ checkedInAt }) => toWallClock(checkedInAt, timeZone).replace('T', ' '),
    Anonymous: ({ anonymous }) => yesOrNo(anonymous),
    'Has Agent': ({ represented }) => yesOrNo(represented),
    'Agent Name': ({ buyerAgent }) => buyerAgent?.name,
    'Agent Brokerage': ({ buyerAgent }) => buyerAgent?.brokerage,
    'Agent Phone': ({ buyerAgent }) => buyerAgent?.phone && formatPhone(buyerAgent.phone),
    'Agent Email': ({ buyerAgent }) => buyerAgent?.email,
    Preapproved: ({ profileSnapshot }) => yesOrNo(profileSnapshot.preapproved),
    'First-Time Buyer': ({ profileSnapshot }) => yesOrNo(profileSnapshot.firstTime),
    'Down Payment': ({ profileSnapshot }) => profileSnapshot.downPayment,
    'Months Searching': ({ profileSnapshot }) => profileSnapshot.monthsSearching,
    'Close Window': ({ profileSnapshot: { closeWindow } }) =>
      closeWindow && CLOSE_WINDOWS[closeWindow],
    'Overall Rating': ({ feedback }) => feedback?.overall,
    'Condition Rating': ({ feedback }) => feedback?.condition,
    'Price Opinion': ({ feedback }) => feedback && PRICE_OPINIONS[feedback.priceOpinion],
    Interest: ({ feedback }) => feedback && INTERESTS[feedback.interest],
    Notes: ({ feedback }) => feedback?.comment,
    'Left Out': ({ leftOut }) => yesOrNo(leftOut),
    Email: ({ email }) => email,
    'Email Consent': ({ emailConsent }) => yesOrNo(emailConsent),
    'Visitor Kind': ({ kind }) => VISITOR_KINDS[kind],
    'Party Size': ({ partySize }) => partySize,
    'Home to Sell': ({ hasHomeToSell }) => yesOrNo(hasHomeToSell),
    Answers: ({ doorAnswers }) =>
      doorAnswers.map(({ question, answer }) => `${question} ${answer}`).join('\n'),
  };
}
