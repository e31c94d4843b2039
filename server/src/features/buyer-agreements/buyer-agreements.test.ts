import { randomUUID } from 'node:crypto';
import { describePay } from '@open-house/contract/buyer-agreements/agreement';
import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { INVALID, NOT_FOUND } from '@open-house/contract/core/errors';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { pdfOf } from '../../files/pdf.test-data';
import { moveIn } from '../households/household.test-data';
import { agreementReminders } from './reminders';
import { TERMS } from './scene.test-data';

const { server, cast } = useTestServer();

let agent, buyer;
beforeEach(async () => {
  server.clock.set(TEST_START);
  agent = await cast.agent({ displayName: 'Robin Rep' });
  buyer = await cast.buyer({ agentCode: agent.agentCode });
});

async function record(terms = {}, agreementId = randomUUID()) {
  await agent.call(buyerAgreementsApi.save, { buyerId: buyer.id, agreementId, ...TERMS, ...terms });
  return agreementId;
}

const heldBy = async (person) => (await person.call(buyerAgreementsApi.mine)).agreements;
const titlesFor = async (person, type = 'agreement_due') =>
  (await takeNotices(server, person, type)).map(({ title }) => title);

test('the buyer sees what was recorded and its PDF, and keeps both after the link ends', async () => {
  const agreementId = await record();
  await record({}, agreementId);
  const file = pdfOf('Signed by both', 'agreement.pdf');
  await agent.call(buyerAgreementsApi.attach, { agreementId, file });
  expect(await titlesFor(buyer, 'agreement_changed')).toEqual([
    'Robin Rep recorded your buyer agreement',
  ]);
  expect((await buyer.call(calendarApi.entries, { from: TERMS.endsOn })).entries).toMatchObject([
    { title: 'Buyer agreement ends', day: TERMS.endsOn },
  ]);

  await buyer.call(buyersApi.saveProfile, { agentCode: null });
  expect(await heldBy(buyer)).toMatchObject([{ ...TERMS, fileName: 'agreement.pdf' }]);
  const { bytes } = await buyer.call(buyerAgreementsApi.pdf, { agreementId });
  expect(Buffer.from(bytes).toString()).toBe(await file.text());
  await expectRefusal(agent.call(buyerAgreementsApi.pdf, { agreementId }), NOT_FOUND);
});

test('a PDF leaves the store when it is replaced or its record is removed', async () => {
  const countFiles = async () =>
    (await server.db.selectFrom('files').select('id').execute()).length;
  const [agreementId, before] = [await record(), await countFiles()];
  for (const content of ['First', 'Second'])
    await agent.call(buyerAgreementsApi.attach, { agreementId, file: pdfOf(content) });
  expect(await countFiles()).toBe(before + 1);
  await agent.call(buyerAgreementsApi.remove, { agreementId });
  expect(await countFiles()).toBe(before);
});

test.each([
  ['percent', ' 2.50 %', '2.5% of the price'],
  ['flat', '$7,500.00', '$7,500 flat fee'],
  ['hourly', '85', '$85 an hour'],
  ['flat', '0', '$0 flat fee'],
])('%s pay typed as "%s" reads "%s"', async (payBasis, pay, words) => {
  await record({ payBasis, pay });
  expect((await heldBy(buyer)).map(describePay)).toEqual([words]);
});

test.each([{ pay: 'whatever the seller offers' }, { pay: '250' }, { endsOn: '2037-02-28' }])(
  '%o is refused',
  (terms) => expectRefusal(record(terms), INVALID),
);

test('it covers the household as it was, and nobody who joins later', async () => {
  const [early, late] = await Promise.all([cast.buyer(), cast.buyer()]);
  await moveIn(early, buyer);
  await record();
  await moveIn(late, buyer);
  expect([(await heldBy(early)).length, (await heldBy(late)).length]).toEqual([1, 0]);
});

test('both are reminded a week before the end, and no more once it is renewed', async () => {
  await record();
  async function remindedOn(day) {
    server.clock.set(`2037-03-${day}T18:00:00.000Z`);
    await Promise.all([server.runJob(agreementReminders), server.runJob(agreementReminders)]);
    return [...(await titlesFor(agent)), ...(await titlesFor(buyer))];
  }
  expect(await remindedOn(12)).toEqual([]);
  expect(await remindedOn(13)).toEqual([
    'Your agreement with Bea Buyer ends soon',
    'Your agreement with Robin Rep ends soon',
  ]);
  await record({ startsOn: '2037-03-21', endsOn: '2037-06-01' });
  expect(await remindedOn(19)).toEqual([]);
});

test('a showing on a day with none in force warns the agent once, and an open house never does', async () => {
  const home = await cast.openHouse();
  await cast.checkIn(buyer, home.event);
  async function warningsAfter(slot) {
    const { id: requestId } = await buyer.call(showingsApi.request, {
      listingId: home.listing.id,
      slots: [slot],
    });
    await home.agent.call(showingsApi.confirm, { requestId, slot });
    return titlesFor(agent);
  }
  expect(await titlesFor(agent)).toEqual([]);
  await record();
  expect(await warningsAfter('2037-03-21T01:00:00.000Z')).toEqual([]);
  expect(await warningsAfter('2037-03-21T15:00:00.000Z')).toEqual([
    'No buyer agreement with Bea Buyer',
  ]);
  expect(await warningsAfter('2037-03-21T17:00:00.000Z')).toEqual([]);
  expect([...(await titlesFor(buyer)), ...(await titlesFor(home.agent))]).toEqual([]);
});
