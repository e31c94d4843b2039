// Carries what an outside agent has typed from one step to the next, so that nothing is stored until they ask.
import { CODE_CHANNELS } from '@open-house/contract/accounts/credentials';
import { choice, CHOOSE_ONE, email, REQUIRED, text } from '@open-house/contract/core/fields';
import { links } from '@open-house/contract/core/links';
import { phone } from '@open-house/contract/core/phone';
import { HOUR, later, type Instant } from '@open-house/contract/core/time';
import { object } from 'yup';
import { decrypt, encrypt } from '../../access/encryption';
import { param } from '../../access/rule';
import type { PageContext } from '../../pages/define-pages';
import type { OutsideAgent } from '../showings/tables';

export const agentDetails = object({
  name: text(80).required(REQUIRED),
  brokerage: text(120).required(REQUIRED),
  licenseNo: text(40).required(REQUIRED),
  phone: phone.required(REQUIRED),
  email: email.when('channel', { is: 'email', then: (field) => field.required(REQUIRED) }),
  channel: choice(CODE_CHANNELS).required(CHOOSE_ONE),
});

/** A ticket opens only the step that it was made for. One for `time` has had its code checked. */
type Stage = 'code' | 'time';

export interface Ticket {
  outsideAgent: OutsideAgent;
  sendTo: string;
  /** What the sender said of the code. */
  notice?: string;
}

export const pathOf = (listingId: string, stage: Stage): string =>
  `${links.bookShowing(listingId)}/${stage}`;

export function addressWithTicket(context: PageContext, stage: Stage, ticket: Ticket): string {
  const path = pathOf(param(context, 'listingId'), stage);
  const dated = JSON.stringify({ ticket, until: later(context.now, HOUR) });
  return `${path}?ticket=${encrypt(context, path, dated)}`;
}

/** Null when it is missing, forged or old. */
export function readTicket(context: PageContext, stage: Stage): Ticket | null {
  const { ticket: given } = context.query;
  const dated =
    typeof given === 'string' &&
    decrypt(context, pathOf(param(context, 'listingId'), stage), given);
  if (!dated) return null;
  const { ticket, until } = JSON.parse(dated) as { ticket: Ticket; until: Instant };
  return until > context.now ? ticket : null;
}
