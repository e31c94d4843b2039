import type { Answers } from '@open-house/contract/buyers/buyer-profile';
import { splitName } from '@open-house/contract/contacts/contact';
import { links } from '@open-house/contract/core/links';
import type { Instant } from '@open-house/contract/core/time';
import type { DoorAnswer } from '@open-house/contract/door-questions/door-question';
import type { Party } from '@open-house/contract/visits/party';
import type { Context } from '../../services';
import { readPermissions } from '../consents/permissions';
import { personOf } from '../contacts/file-visitors';
import { addressesGiven, addressesOf, toPerson } from '../contacts/person';
import { NOW_REPRESENTED, skip, type DeliverySubject, type Skip } from '../deliveries/subject';
import { describeLead, type VisitorLead } from '../leads/visitor-leads';
import { loadListing, type GuardedListing } from '../listings/load-listing';

export const LEAD_SOURCE = 'Open House';

interface CrmVisit extends Party {
  profile: Answers;
  answers: DoorAnswer[];
  property: Pick<GuardedListing, 'address' | 'city' | 'state' | 'zip' | 'price' | 'mlsNumber'> & {
    url: string | null;
  };
}

/** All that leaves the app about one lead. A webhook gets it as it is. */
export interface CrmLead {
  /** The same on every try. */
  id: string;
  occurredAt: Instant;
  name: string;
  firstName: string;
  lastName: string;
  phone: string | null;
  email: string | null;
  textConsent: boolean;
  emailConsent: boolean;
  tags: string[];
  /** All that they said, in words. */
  message: string;
  /** Null for someone who wrote to the agent. */
  visit: CrmVisit | null;
}

async function describeVisit(context: Context, visit: VisitorLead): Promise<CrmVisit> {
  const { kind, partySize, hasHomeToSell, profileSnapshot: profile, doorAnswers: answers } = visit;
  const { id, isPublic, address, city, state, zip, price, mlsNumber } = await loadListing(
    context,
    visit.listingId,
  );
  const url = isPublic ? context.publicUrl + links.sharedListing(id) : null;
  const property = { address, city, state, zip, price, mlsNumber, url };
  return { kind, partySize, hasHomeToSell, profile, answers, property };
}

export async function readLead(
  context: Context,
  { delivery, contact, visit, entry }: DeliverySubject,
): Promise<CrmLead | Skip> {
  const { name, phone, email } = visit ?? contact;
  const given = addressesGiven({ phone, email });
  const addresses = [...addressesOf(given), ...addressesOf(toPerson(contact))];
  const permissionOf = await readPermissions(context, delivery.agentId, addresses);
  const { block } = permissionOf({ name }, addresses);
  if (block === 'opted_out') return skip('They have opted out.');
  if (block === 'represented') return skip(NOW_REPRESENTED);

  const textConsent = !permissionOf({ name }, given.phones).block;
  const emailConsent = !permissionOf({ name }, given.emails).block;
  const [firstName, lastName] = splitName(name);
  const lines = [
    ...(visit ? [personOf(visit).notes, ...describeLead(visit)] : []),
    ...(entry ? [entry.title, ...entry.lines] : []),
    `Agreed to texts: ${textConsent ? 'yes' : 'no'}. Agreed to email: ${emailConsent ? 'yes' : 'no'}.`,
  ];
  return {
    id: delivery.id,
    occurredAt: visit?.checkedInAt ?? entry?.at ?? context.now,
    ...{ name, firstName, lastName, phone, email, textConsent, emailConsent },
    tags: visit ? personOf(visit).tags : [],
    message: lines.join('\n'),
    visit: visit ? await describeVisit(context, visit) : null,
  };
}

/** Every field is filled, since Zapier and its like learn the fields from a sample. */
export function testLead({ now, publicUrl }: Context, id: string): CrmLead {
  return {
    id,
    occurredAt: now,
    name: 'Test Lead',
    firstName: 'Test',
    lastName: 'Lead',
    phone: '+12025550100',
    email: 'test-lead@example.com',
    textConsent: false,
    emailConsent: false,
    tags: ['Test'],
    message: 'This is a test from Open House. You can delete it.',
    visit: {
      kind: 'buyer',
      partySize: 2,
      hasHomeToSell: true,
      profile: {
        preapproved: true,
        firstTime: false,
        downPayment: '100000',
        monthsSearching: 3,
        closeWindow: '0-3',
      },
      answers: [{ question: 'How did you hear of this home?', answer: 'A sign' }],
      property: {
        address: '1 Test Street',
        city: 'Boston',
        state: 'MA',
        zip: '02108',
        price: '500000',
        mlsNumber: 'TEST1',
        url: publicUrl,
      },
    },
  };
}
