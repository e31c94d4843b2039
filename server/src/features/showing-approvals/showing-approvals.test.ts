import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { REQUEST_CLOSED } from '@open-house/contract/showings/request-rules';
import { expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { noticeTitlesOf } from '../events/schedule.test-data';
import { showableHome } from '../showings/showable.test-data';

const { server, cast } = useTestServer();

const BY_SELLERS = { approval: 'sellers' };

test('either seller approves, seeing when and which agent, and never the buyer', async () => {
  const { agent, seller, priya, listing, listingId, at } = await showableHome(
    server,
    cast,
    BY_SELLERS,
  );
  const coOwner = await cast.seller(agent, listing);
  const slot = at(24);
  const { id: requestId } = await priya.call(showingsApi.request, {
    listingId,
    slots: [slot],
    note: 'This is Priya.',
  });
  const list = () => seller.call(showingApprovalsApi.list, { listingId });
  const asked = await list();
  expect(asked.items).toMatchObject([
    { mayAnswer: true, slots: [slot], agent: { name: 'Robin Rep', brokerage: 'Rival Realty' } },
  ]);
  await expectRefusal(seller.call(showingsApi.get, { requestId }), NOT_ALLOWED);

  const approved = await seller.call(showingApprovalsApi.approve, { requestId, slot });
  expect(approved).toMatchObject({ status: 'confirmed', showing: { start: slot } });
  await expectRefusal(
    coOwner.call(showingApprovalsApi.approve, { requestId, slot }),
    REQUEST_CLOSED,
  );
  const notices = await noticesOf(server, seller, 'showing_requested');
  expect(notices).toMatchObject([{ data: { requestId, slot } }]);
  expect(JSON.stringify([asked, approved, await list(), notices])).not.toMatch(
    new RegExp(`Priya|${priya.id}`),
  );
});

test('a request that waits reminds the sellers once, and then goes to the agent', async () => {
  const { agent, seller, ask, read, tick } = await showableHome(server, cast, BY_SELLERS);
  const request = await ask(48);
  for (const hours of [1.9, 2, 3.9]) await tick(hours);
  expect(await noticeTitlesOf(seller)).toEqual([
    'A showing still waits for your answer',
    'Can your home be shown?',
  ]);
  expect(await noticeTitlesOf(agent)).not.toContain('A showing request now waits for you');
  await tick(4);
  expect(await noticeTitlesOf(agent)).toContain('A showing request now waits for you');
  expect(await read(request)).toMatchObject({ status: 'requested', sellersUntil: null });
});

test('what waits follows a change of the rule, and the last seller leaving', async () => {
  const { seller, listingId, at, ask, read, setRules } = await showableHome(server, cast);
  const request = await ask(2);
  expect((await seller.call(showingApprovalsApi.list, { listingId })).items).toEqual([]);
  await expectRefusal(
    seller.call(showingApprovalsApi.approve, { requestId: request.id, slot: at(2) }),
    NOT_ALLOWED,
  );
  await setRules(BY_SELLERS);
  expect(await read(request)).toMatchObject({ sellersUntil: at(1) });
  expect(await noticeTitlesOf(seller)).toEqual(['Can your home be shown?']);
  await seller.call(accountsApi.deleteAccount);
  expect(await read(request)).toMatchObject({ status: 'requested', sellersUntil: null });
});

test('a seller with no account is asked, suggests and approves by link, until it is revoked', async () => {
  const { agent, robin, listingId, at, ask, read } = await showableHome(server, cast, BY_SELLERS);
  const sendTo = 'olive@example.test';
  const link = await agent.call(showingRulesApi.shareApprovalLink, {
    listingId,
    recipient: 'Olive',
    sendTo,
  });
  const [first, second] = [await ask(24), await ask(48)];
  await server.runJobs();
  expect(server.messageSender.sentTo(sendTo).at(-1)).toMatchObject({
    subject: 'Can your home be shown?',
    text: expect.stringContaining(link.url),
  });

  const page = await browserOf(server).open(link.url);
  expect(page.html).toContain('Robin Rep');
  expect(page.html).not.toContain('Omar');
  await page.submit({ requestId: first.id, slot: at(24) });
  expect(await read(first)).toMatchObject({ status: 'confirmed' });
  await (await browserOf(server).open(`${link.url}/${second.id}`)).submit({ slot: at(49) });
  expect(
    await robin.call(showingsApi.accept, { requestId: second.id, slot: at(49) }),
  ).toMatchObject({ status: 'confirmed' });

  const elsewhere = await (await showableHome(server, cast, BY_SELLERS)).ask(5);
  expect(await page.submit({ requestId: elsewhere.id, slot: at(5) })).toMatchObject({
    status: 409,
  });
  await agent.call(privateLinksApi.revoke, { linkId: link.id });
  const sent = server.messageSender.sentTo(sendTo);
  await server.runJobs();
  expect(server.messageSender.sentTo(sendTo)).toEqual(sent);
  expect(await browserOf(server).open(link.url)).toMatchObject({ status: 410 });
});

test('sellers hear that a visitor is late, has left, did not come, or gave no sign', async () => {
  const { agent, seller, robin, ask, tick } = await showableHome(server, cast, {
    approval: 'none',
    entryCode: '4821',
  });
  const [left, absent, silent] = [await ask(1), await ask(2), await ask(3), await ask(4)];
  await robin.call(showingsApi.sayLate, { requestId: left.id, lateMinutes: 10 });
  await tick(1.25);
  await robin.call(showingsApi.reportOutcome, { requestId: left.id, outcome: 'left' });
  await tick(2.5);
  await agent.call(showingsApi.reportOutcome, { requestId: absent.id, outcome: 'no_show' });
  await robin.call(entryCodesApi.look, { requestId: silent.id });
  for (const hours of [3.75, 4.75, 6]) await tick(hours);
  expect((await noticesOf(server, seller, 'showing_progress')).map(({ title }) => title)).toEqual([
    'Running 10 minutes late',
    'The visitor has left',
    'Nobody came',
    'The showing is over',
    'No sign that anyone came',
  ]);
});

test('with no entry code to open, a silent showing is simply over', async () => {
  const { seller, ask, tick } = await showableHome(server, cast, { approval: 'none' });
  await ask(1);
  await tick(2);
  expect(await noticesOf(server, seller, 'showing_progress')).toMatchObject([
    { title: 'The showing is over' },
  ]);
});
