import { buyersApi } from '@open-house/contract/buyers/endpoints';
import {
  ALREADY_ANSWERED,
  NOTHING_TO_ANSWER,
  SECOND_LOOK,
  TOO_LATE_TO_ANSWER,
} from '@open-house/contract/concerns/concern';
import { concernsApi } from '@open-house/contract/concerns/endpoints';
import { links } from '@open-house/contract/core/links';
import { listingPeopleApi } from '@open-house/contract/listing-people/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import { showingLinksApi } from '@open-house/contract/showing-links/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { OPINIONS } from '../../../test/cast';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { showableHome } from '../showings/showable.test-data';

const { server, cast } = useTestServer();

const CREDIT = 'The seller has a roof quote and will credit it.';

async function raise(buyer, event, tags = ['systems'], choices = {}) {
  await cast.checkIn(buyer, event, choices);
  await cast.feedback(buyer, event, { tags });
  return buyer;
}

const answer = ({ agent, listing }, text = CREDIT) =>
  agent.call(concernsApi.answer, { listingId: listing.id, tag: 'systems', text });

async function toldTo(person, type = 'concern_answered') {
  expect(await server.runJobs()).toEqual([]);
  return (await noticesOf(server, person, type)).map(({ title }) => title.split(': ').at(-1));
}

const heardBy = async (person, { listing }) =>
  (await person.call(concernsApi.heard, { listingId: listing.id })).answers;

test('the dashboard counts the tags, and a report ranks them as they were', async () => {
  const { agent, seller, listing, event } = await cast.openHouse();
  const listingId = listing.id;
  const buyer = await raise(await cast.buyer(), event, ['fees', 'fees', 'layout']);
  await raise(await cast.buyer(), event, ['fees']);
  const { id: reportId } = await agent.call(reportsApi.send, { listingId });
  await cast.feedback(buyer, event);

  const { summary } = await seller.call(reportsApi.activity, { listingId });
  expect(summary.tags).toMatchObject({ fees: 1, layout: 0, price: 0 });
  const { bytes } = await seller.call(reportsApi.pdf, { reportId });
  const { text } = await extractText(bytes, { mergePages: true });
  expect(text.replace(/\s+/g, ' ')).toMatch(
    /What held them back.*Fees 2 Layout 1.*Held back by: layout, fees/,
  );
});

test('a tag that was raised is answered once, while the home is for sale', async () => {
  const home = await cast.openHouse();
  const listingId = home.listing.id;
  await expectRefusal(answer(home), NOTHING_TO_ANSWER);
  await raise(await cast.buyer(), home.event, ['systems', 'fees']);
  expect(await refusalsAmong([answer(home), answer(home)])).toEqual([]);
  await expectRefusal(answer(home, 'On second thought, no.'), ALREADY_ANSWERED);
  expect((await home.seller.call(concernsApi.answers, { listingId })).answers).toMatchObject([
    { tag: 'systems', text: CREDIT },
  ]);
  await home.agent.call(listingsApi.update, { listingId, status: 'withdrawn' });
  await expectRefusal(
    home.agent.call(concernsApi.answer, { listingId, tag: 'fees', text: 'Low' }),
    TOO_LATE_TO_ANSWER,
  );
});

test('everyone who raised it hears once, through their agent if that agent is on the app', async () => {
  const home = await cast.openHouse();
  const rep = await cast.agent();
  const alone = await raise(await cast.buyer(), home.event);
  await raise(alone, await cast.event(home.agent, home.listing));
  const client = await raise(
    await cast.buyer({ displayName: 'Cleo', agentCode: rep.agentCode }),
    home.event,
  );
  const outsideAgent = { name: 'Olly Outside', phone: '6175550111' };
  const offApp = await raise(await cast.buyer({ outsideAgent }), home.event);
  const other = await raise(await cast.buyer(), home.event, ['price']);
  await answer(home);

  for (const buyer of [alone, offApp]) expect(await toldTo(buyer)).toEqual(['an answer for you']);
  expect(await toldTo(rep)).toEqual(['an answer for Cleo']);
  for (const buyer of [client, other]) expect(await toldTo(buyer)).toEqual([]);
  expect(await heardBy(rep, home)).toMatchObject([{ text: CREDIT, clients: [{ id: client.id }] }]);
  expect(await heardBy(other, home)).toEqual([]);

  await cast.feedback(other, home.event, { tags: ['systems'] });
  await cast.feedback(alone, home.event, { tags: ['systems', 'fees'] });
  for (const buyer of [alone, other]) expect(await toldTo(buyer)).toEqual(['an answer for you']);
  await client.call(buyersApi.saveProfile, { agentCode: null });
  expect([await toldTo(rep), await heardBy(rep, home)]).toEqual([[], []]);
});

test.each([true, false])(
  'an agent on the selling side is never told for a client (anonymous: %s)',
  async (anonymous) => {
    const home = await cast.openHouse();
    const coAgent = await cast.coAgent(home.agent, home.listing);
    const client = await cast.buyer({ agentCode: coAgent.agentCode });
    await raise(client, home.event, ['systems'], { anonymous });
    await answer(home);
    await home.agent.call(offerAlertsApi.send, {
      listingId: home.listing.id,
      message: 'An offer is in.',
      sellerApproved: true,
    });
    for (const type of ['concern_answered', 'offer_alert']) {
      expect(await toldTo(client, type)).toHaveLength(1);
      expect(await toldTo(coAgent, type)).toEqual([]);
    }
    expect(await heardBy(coAgent, home)).toEqual([]);
  },
);

test('an agent who joins the selling side loses what they heard for a client', async () => {
  const home = await cast.openHouse();
  const rep = await cast.agent();
  await raise(await cast.buyer({ agentCode: rep.agentCode }), home.event);
  await answer(home);
  expect(await toldTo(rep)).toHaveLength(1);
  const { code } = await home.agent.call(listingPeopleApi.inviteCoAgent, {
    listingId: home.listing.id,
  });
  await rep.call(listingPeopleApi.joinAsCoAgent, { code });
  expect([await toldTo(rep), await heardBy(rep, home)]).toEqual([[], []]);
});

test('a guest raises it on their page, and finds the answer there', async () => {
  const home = await cast.openHouse();
  const browser = browserOf(server);
  const page = await browser.checkIn(home.event);
  const sent = await page.submit({ ...OPINIONS, 'tags.systems': true });
  expect(sent.html).toMatch(/name="tags.systems"[^>]* checked/);
  await answer(home);
  const { html } = await browser.open(page.url);
  expect(html).toContain(CREDIT);
  expect(html).toContain(SECOND_LOOK);
});

test('an agent who raised it after a showing is counted and hears, before the answer or after', async () => {
  const home = await showableHome(server, cast, { approval: 'none' });
  const { seller, robin, listingId, ask, tick } = home;
  const requests = [await ask(1), await ask(2)];
  const give = ({ id }) =>
    robin.call(showingFeedbackApi.give, { requestId: id, ...OPINIONS, tags: ['systems'] });
  await tick(3);
  await give(requests[0]);
  await answer(home);
  expect(await toldTo(robin)).toHaveLength(1);
  await give(requests[1]);
  expect(await toldTo(robin)).toHaveLength(2);
  expect(await heardBy(robin, home)).toMatchObject([{ text: CREDIT, clients: [] }]);
  expect((await seller.call(reportsApi.activity, { listingId })).summary.tags.systems).toBe(2);
});

test('a showing agent with no account hears it by email, with a way to book again', async () => {
  const home = await showableHome(server, cast);
  const { agent, listingId, at, tick } = home;
  const sendTo = 'pat@example.test';
  const { id: requestId } = await agent.call(showingsApi.enter, {
    listingId,
    kind: 'showing',
    name: 'Pat Outsider',
    slot: at(1),
    sendTo,
  });
  await tick(2);
  const { url } = await agent.call(showingLinksApi.issue, { requestId });
  await (await browserOf(server).open(url)).submit({ ...OPINIONS, 'tags.systems': true });
  await answer(home);
  await server.runJobs();
  const { text } = server.messageSender.sentTo(sendTo).find(({ text }) => text.includes(CREDIT));
  expect(text).toContain(links.bookShowing(listingId));
});
