import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { links } from '@open-house/contract/core/links';
import { DAY, dayOf, HOUR, later } from '@open-house/contract/core/time';
import { crmApi } from '@open-house/contract/crm/endpoints';
import { ecardsApi } from '@open-house/contract/ecards/endpoints';
import { followUpsApi } from '@open-house/contract/follow-ups/endpoints';
import { STANDARD_TEMPLATES } from '@open-house/contract/follow-ups/follow-up';
import { photosApi } from '@open-house/contract/photos/endpoints';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { STANDARD_MESSAGES } from '@open-house/contract/texting/message';
import type { Demo, DemoAgent, DemoHome } from './demo';
import { drawPortrait } from './pictures/portrait';

const ADDRESS_BOOK = `Name;Phone;Email;Tags;Notes
Amélie Fournier;617-555-0181;amelie@example.test;Past client;Bought in 2022. May need a third bedroom soon.
Ben Castellano;781-555-0182;ben@example.test;Lender;Answers on weekends. Quick with preapprovals.
Dana Whitfield;617-555-0183;dana@example.test;Past client, Investor;Looking for a two-family near the Red Line.
Benjamin Castellano;781-555-0187 x204;ben@example.test;Lender;
José Peña;857-555-0184;jose@example.test;Inspector;Knows old wiring and slate roofs.
Margaret O'Leary;617-555-0185;;Past client;Prefers a call.`;

const LEAD = {
  name: 'Farah Siddiqui',
  phone: '617-555-0186',
  message: "We're thinking of selling our condo this spring. Could you take a look?",
  textConsent: 'true',
};

async function fillFolder({ call }: DemoAgent): Promise<void> {
  await call(contactsApi.importFile, { file: new File([ADDRESS_BOOK], 'contacts.csv') });
  const { items } = await call(contactsApi.list, { tag: 'Past client' });
  for (const { id } of items) await call(textingApi.recordConsent, { contactId: id });
  await call(textingApi.optOut, { phone: '617-555-0185' });
}

async function turnOnFollowUp({ call }: DemoAgent): Promise<void> {
  await call(crmApi.connect, { kind: 'email', address: 'leads@crm.example.test' });
  await call(followUpsApi.save, {
    ...STANDARD_TEMPLATES.thank_you,
    kind: 'thank_you',
    isOn: true,
    postalAddress: '20 Wharf Street, Cambridge, MA 02139',
  });
}

async function planCall({ call }: DemoAgent, nextStepOn: string): Promise<void> {
  const nextStep = 'Call about pricing the condo';
  for (const { id } of (await call(contactsApi.list, { matching: LEAD.name })).items)
    await call(contactsApi.planStep, { contactId: id, nextStep, nextStepOn });
}

async function leaveRunUnfinished({ agent: { call }, listing }: DemoHome): Promise<void> {
  const { recipients } = await call(textingApi.everyone, { subjectId: listing.id });
  await call(textingApi.start, {
    subjectId: listing.id,
    kind: 'follow_up',
    message: STANDARD_MESSAGES.follow_up,
    recipientIds: recipients.map(({ id }) => id),
  });
}

export async function addDesk({
  server,
  clock,
  now,
  people: { agent },
  homes,
}: Demo): Promise<void> {
  clock.set(later(now, -30 * DAY));
  const file = new File([new Uint8Array(await drawPortrait())], 'portrait.jpg');
  await agent.call(ecardsApi.setPhoto, {
    photoId: (await agent.call(photosApi.upload, { file })).id,
  });
  await fillFolder(agent);

  clock.set(later(now, -2 * HOUR));
  await turnOnFollowUp(agent);
  const reply = await fetch(server.url + links.ecard(agent.agentCode), {
    method: 'POST',
    body: new URLSearchParams(LEAD),
  });
  if (!reply.ok) throw new Error(`The demo lead was refused with status ${reply.status}.`);
  await planCall(agent, dayOf(now));
  await leaveRunUnfinished(homes.showcase);
}
