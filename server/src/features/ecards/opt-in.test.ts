import { consentsApi } from '@open-house/contract/consents/endpoints';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { links } from '@open-house/contract/core/links';
import { MINUTE } from '@open-house/contract/core/time';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';

const { server, cast } = useTestServer();

const OPAL = { name: 'Opal Out', phone: '+16175550137', email: 'opal@example.test' };
const TICKED = { ...OPAL, anonymous: false, textConsent: true, emailConsent: true };

async function optedOut() {
  const { agent, event } = await cast.openHouse();
  const { id: contactId } = await agent.call(contactsApi.create, OPAL);
  await agent.call(textingApi.optOut, OPAL);
  await agent.call(consentsApi.optOutOfEmail, OPAL);
  server.clock.advance(MINUTE);
  async function blocks() {
    const { texting, emailing } = await agent.call(contactsApi.get, { contactId });
    return [texting.block, emailing.block];
  }
  return { agent, event, blocks, open: (link) => browserOf(server).open(link(agent.agentCode)) };
}

test('typing an address undoes no opt-out, unless an account has proved it', async () => {
  const { agent, event, blocks, open } = await optedOut();
  await (await open(links.ecard)).submit(TICKED);
  await cast.addGuest(agent, event, { ...TICKED, guestName: OPAL.name });
  await browserOf(server).checkIn(event, { ...TICKED, guestName: OPAL.name, represented: false });
  await cast.checkIn(await cast.buyer({ displayName: OPAL.name }), event, TICKED);
  expect(await blocks()).toEqual(['opted_out', 'opted_out']);

  const opal = await cast.buyer({ displayName: OPAL.name });
  await server.db
    .updateTable('users')
    .set({ phone: OPAL.phone })
    .where('id', '=', opal.id)
    .execute();
  await cast.checkIn(opal, event, TICKED);
  expect(await blocks()).toEqual([null, 'opted_out']);
});

test.each([
  ['(617) 555-0137', [null, 'opted_out']],
  ['Opal@Example.test ', ['opted_out', null]],
])('a code sent to %s undoes its opt-out, until the next one', async (address, expected) => {
  const { agent, blocks, open } = await optedOut();
  const page = await (await open(links.optIn)).submit({ address });
  const { code } = server.codeSender.sent.at(-1);
  expect((await page.submit({ code })).html).toContain('Tick the box');
  await page.submit({ code: '1', consent: 'true' });
  expect(await blocks()).toEqual(['opted_out', 'opted_out']);

  expect((await page.submit({ code, consent: 'true' })).html).toContain('back on');
  expect(await blocks()).toEqual(expected);
  await agent.call(textingApi.optOut, OPAL);
  await agent.call(consentsApi.optOutOfEmail, OPAL);
  expect(await blocks()).toEqual(['opted_out', 'opted_out']);
});
