import { randomUUID } from 'node:crypto';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { closingLinksApi } from '@open-house/contract/closing-links/endpoints';
import { NOT_YOURS_TO_INVITE } from '@open-house/contract/closing-links/participant';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { NOT_A_PDF } from '@open-house/contract/core/file-errors';
import { DAY } from '@open-house/contract/core/time';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { overtake } from '../../../test/overtake';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { pdfOf } from '../../files/pdf.test-data';
import { closingWithBothSides } from '../closings/closing.test-data';
import { stepReminders } from '../closings/reminders';
import { browserOf } from '../door/browser.test-data';
import { uploadTo } from '../offer-links/link.test-data';
import { inviteByLink } from './participant.test-data';

const { server, cast } = useTestServer();

let agent, seller, buyer, rep, closingId, act, stepNamed;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ agent, seller, buyer, rep, closingId, act, stepNamed } = await closingWithBothSides(
    server,
    cast,
  ));
  await takeNotices(server, agent, 'closing_changed');
});

const invite = (inviter, role, sendTo) => inviteByLink(inviter, closingId, role, sendTo);
const open = ({ url }) => browserOf(server).open(url);
const LOAN = { form: 'loan', revision: 0, lenderWeek: 'five_days' };

test("a link shows its side's part, and nothing that is kept from whoever sent it", async () => {
  const due = '2037-03-20';
  await act(agent, closingsApi.addStep, {
    title: 'Order the payoff',
    due,
    owner: 'seller',
    isPrivate: true,
  });
  await act(agent, closingsApi.addStep, { title: 'Move out', due, owner: 'seller' });
  await act(agent, closingsApi.addStep, { title: 'Insurance binder', due, owner: 'buyer' });
  await act(rep, closingsApi.addStep, { title: 'Lock the rate', due, owner: 'lender' });
  const attach = async (person, title, name) =>
    act(person, closingFilesApi.attach, { ...(await stepNamed(title)), file: pdfOf(name, name) });
  const { id: closingFileId } = await attach(seller, 'Mortgage commitment', 'payoff.pdf');
  await attach(buyer, 'Home inspection', 'report.pdf');
  await attach(buyer, 'Mortgage commitment', 'pay-stub.pdf');

  const ALL =
    /Home inspection|Order the payoff|Move out|Insurance binder|Lock the rate|[\w-]+\.pdf/g;
  for (const [inviter, role, shown] of [
    [agent, 'seller_attorney', ['Move out', 'Order the payoff', 'payoff.pdf']],
    [agent, 'buyer_attorney', ['Insurance binder']],
    [agent, 'lender', ['Insurance binder']],
    [rep, 'buyer_attorney', ['Insurance binder', 'Lock the rate', 'pay-stub.pdf', 'report.pdf']],
    [rep, 'lender', ['Insurance binder', 'Lock the rate', 'pay-stub.pdf']],
  ]) {
    const link = await invite(inviter, role);
    expect([...new Set((await open(link)).html.match(ALL))].sort(), role).toEqual([
      'Home inspection',
      ...shown,
    ]);
    const payoff = cast.stranger.call(closingLinksApi.download, {
      linkToken: link.linkToken,
      closingFileId,
    });
    if (shown.includes('payoff.pdf')) expect((await payoff).name).toBe('payoff.pdf');
    else await expectRefusal(payoff, NOT_FOUND);
  }
  await expectRefusal(invite(rep, 'seller_attorney'), NOT_YOURS_TO_INVITE);
});

test("the seller's attorney ticks their own step and a deposit, and the buyer's neither", async () => {
  await act(agent, closingsApi.addStep, { title: 'Deposit', due: '2037-03-13', amount: '25k' });
  const [sellers, buyers] = [
    await open(await invite(agent, 'seller_attorney')),
    await open(await invite(rep, 'buyer_attorney')),
  ];
  expect(buyers.html).toMatch(/Deposit · \$25,000.*Due Fri, Mar 13/);
  for (const title of ['Purchase and sale agreement', 'Deposit']) {
    const tick = { ...(await stepNamed(title)), done: true };
    expect([(await buyers.submit(tick)).status, (await sellers.submit(tick)).status]).toEqual([
      403, 200,
    ]);
  }
  expect((await sellers.submit({ ...LOAN, appliedOn: '2037-03-01' })).status).toBe(403);
  expect((await open(buyers)).html).toContain('Received Sun, Mar 1');
  expect(
    (await takeNotices(server, agent, 'closing_changed')).map(({ title }) => title).sort(),
  ).toEqual(['Done: Purchase and sale agreement', 'Received: Deposit']);
});

test("an outside buyer's agent ticks their client's steps, and not the lender's", async () => {
  const page = await open(await invite(agent, 'buyer_agent'));
  const tick = async (title) =>
    (await page.submit({ ...(await stepNamed(title)), done: true })).status;
  expect([await tick('Home inspection'), await tick('Mortgage commitment')]).toEqual([200, 403]);
});

test('a lender who is removed while their file uploads leaves nothing behind', async () => {
  const [link, step] = [await invite(rep, 'lender'), await stepNamed('Mortgage commitment')];
  const remove = (db) =>
    db
      .with('locked', () =>
        db.updateTable('closings').set({ price: null }).where('id', '=', closingId).returning('id'),
      )
      .deleteFrom('closingParticipants')
      .where('closingId', '=', closingId);
  const reply = await overtake(
    server,
    () => uploadTo(link, pdfOf('loan.pdf', 'loan'), step),
    remove,
  );
  expect(reply.status).toBe(410);
  expect((await act(rep, closingFilesApi.list)).files).toEqual([]);
});

test("a lender's file stays with the side that invited them, unless that is the seller's", async () => {
  const handIn = async (link, title, file) => uploadTo(link, file, await stepNamed(title));
  const namesFor = async (person) =>
    (await act(person, closingFilesApi.list)).files.map(({ name }) => name);
  const toldOf = async (person) =>
    (await takeNotices(server, person, 'closing_changed')).filter(
      ({ title }) => title === 'Lee Linked attached a file',
    );

  const theirs = await invite(rep, 'lender');
  const terms = pdfOf('terms', 'terms.pdf');
  await handIn(theirs, 'Mortgage commitment', terms);
  expect(await (await handIn(theirs, 'Mortgage commitment', terms)).text()).toContain('terms.pdf');
  expect((await handIn(theirs, 'Home inspection', terms)).status).toBe(404);
  const refused = await handIn(theirs, 'Mortgage commitment', new File(['words'], 'fake.pdf'));
  expect(refused.status).toBe(NOT_A_PDF.status);
  expect([await namesFor(buyer), await namesFor(agent)]).toEqual([['terms.pdf'], []]);
  expect([(await toldOf(buyer)).length, (await toldOf(agent)).length]).toEqual([1, 0]);

  const letter = pdfOf('letter', 'letter.pdf');
  await handIn(await invite(agent, 'lender'), 'Mortgage commitment', letter);
  expect(await namesFor(seller)).toEqual(['letter.pdf']);
  expect(await namesFor(buyer)).toEqual(['letter.pdf', 'terms.pdf']);
  expect(await toldOf(agent)).toHaveLength(1);
});

test("the lender enters the loan's dates, with each fault by its field", async () => {
  const page = await open(await invite(rep, 'lender'));
  server.clock.advance(40 * DAY);
  const dates = {
    ...LOAN,
    estimateSentOn: '2037-03-03',
    'disclosure.sentOn': '2037-04-06',
    'disclosure.method': 'hand',
    'corrections.0.sentOn': '2037-04-10',
  };
  expect((await page.submit(dates)).html).toMatch(/id="corrections.0.reason-note"[^>]*>Choose one/);

  const saved = await page.submit({
    ...dates,
    'corrections.0.reason': 'apr',
    'corrections.0.method': 'hand',
  });
  expect(saved.html).toContain('An inaccurate APR restarted the three-day wait');
  expect((await act(buyer, closingsApi.get)).mortgage).toMatchObject({
    disclosure: { sentOn: '2037-04-06', method: 'hand' },
    corrections: [{ reason: 'apr', sentOn: '2037-04-10' }],
  });
  expect(await takeNotices(server, agent, 'closing_changed')).toContainEqual(
    expect.objectContaining({ title: "Lee Linked updated the loan's dates" }),
  );
});

test("a lender who saves after the agent is warned, and keeps both people's dates", async () => {
  const page = await open(await invite(agent, 'lender'));
  const { mortgage } = await act(agent, closingsApi.get);
  await act(agent, closingsApi.saveMortgage, { ...mortgage, appliedOn: '2037-02-27' });
  const { status, html } = await page.submit({ ...LOAN, estimateSentOn: '2037-03-01' });
  expect(status).toBe(409);
  for (const [name, value] of Object.entries({
    appliedOn: '2037-02-27',
    estimateSentOn: '2037-03-01',
    revision: 1,
  }))
    expect(html).toContain(`name="${name}" value="${value}"`);
});

test('they hear when what they see moves, are reminded of their own, and no more once revoked', async () => {
  const address = `${randomUUID()}@example.test`;
  await invite(agent, 'lender');
  const { id: linkId, url } = await invite(agent, 'lender', address);
  await act(agent, closingsApi.addStep, { title: 'Move out', due: '2037-03-04', owner: 'seller' });
  const moveTo = async (title, due) =>
    act(agent, closingsApi.editStep, { ...(await stepNamed(title)), title, due });
  for (const title of ['Move out', 'Home inspection', 'Mortgage commitment'])
    await moveTo(title, '2037-03-03');
  server.clock.advance(DAY);
  await server.runJob(stepReminders);
  await server.runJobs();
  await agent.call(privateLinksApi.revoke, { linkId });
  await act(agent, closingsApi.fallThrough, { relist: true });
  await server.runJobs();

  expect(
    server.messageSender
      .sentTo(address)
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual([
    'Closing, from Alex Agent',
    'Due tomorrow: Mortgage commitment',
    'Home inspection moved to Tue, Mar 3',
    'Mortgage commitment moved to Tue, Mar 3',
  ]);
  for (const { text } of server.messageSender.sentTo(address)) expect(text).toContain(url);
});

test.each([
  ['a new one is made', () => invite(rep, 'lender')],
  ['its buyer is removed', () => act(agent, closingsApi.removeBuyer)],
  [
    'the buyer leaves the agent who sent it',
    () => buyer.call(buyersApi.saveProfile, { agentCode: null }),
  ],
  [
    'its holder is removed',
    async () => {
      const { participants } = await act(rep, closingLinksApi.participants);
      await act(rep, closingLinksApi.remove, { participantId: participants[0].id });
    },
  ],
])('a link stops when %s', async (_, change) => {
  const link = await invite(rep, 'lender');
  await change();
  expect((await open(link)).status).toBe(410);
});

test('once it has fallen through the page says so, and takes nothing', async () => {
  const page = await open(await invite(agent, 'lender'));
  await act(agent, closingsApi.fallThrough, { relist: true });
  const { status, html } = await page.submit({ ...LOAN, appliedOn: '2037-03-01' });
  expect(status).toBe(409);
  expect(html).toContain('Fell through');
  expect(html).not.toContain('<form');
});
