import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { reportLinksApi } from '@open-house/contract/report-links/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { shareReports } from './link.test-data';

const { server, cast } = useTestServer();

const textOf = async ({ bytes }) => (await extractText(bytes, { mergePages: true })).text;

async function commented() {
  const [house, buyer] = [await cast.openHouse(), await cast.buyer()];
  const { id: visitId, eventId, listingId } = await cast.checkIn(buyer, house.event);
  await cast.feedback(buyer, house.event, { comment: 'Pigsty.' });
  const annotate = (changes) =>
    house.agent.call(feedbackApi.annotate, { eventId, visitId, ...changes });
  const sellersList = async () =>
    (await house.seller.call(visitsApi.visitors, { listingId, commentsFirst: true })).items;
  return { ...house, visitId, eventId, listingId, annotate, sellersList };
}

test('a hidden comment leaves all that the seller can read, which says so and keeps the context', async () => {
  const { agent, seller, listing, listingId, eventId, annotate, sellersList } = await commented();
  const { id: reportId } = await agent.call(reportsApi.send, { listingId });
  const { url, linkToken } = await shareReports(agent, listing);
  await annotate({ context: 'A rival.' });
  await annotate({ isHidden: true });

  for (const list of [
    await sellersList(),
    (await seller.call(visitsApi.attendees, { eventId })).items,
    (await seller.call(reportsApi.visitors, { reportId })).items,
  ])
    expect(list).toMatchObject([
      {
        feedback: { overall: 4, comment: '' },
        commentNotes: { hiddenBy: 'agent', context: 'A rival.' },
      },
    ]);
  for (const text of [
    await (await fetch(url)).text(),
    await textOf(await seller.call(reportsApi.pdf, { reportId })),
    await textOf(await cast.stranger.call(reportLinksApi.pdf, { linkToken, reportId })),
  ]) {
    expect(text).toMatch(/hid this comment.*A rival/s);
    expect(text).not.toContain('Pigsty');
  }
  const { bytes } = await agent.call(hostingApi.exportAttendees, { eventId });
  expect(Buffer.from(bytes).toString()).not.toContain('Pigsty');

  await annotate({ isHidden: false, context: '' });
  expect(await sellersList()).toMatchObject([
    { feedback: { comment: 'Pigsty.' }, commentNotes: null },
  ]);
});

test("neither an agent nor an admin undoes the other's hiding", async () => {
  const [{ seller, eventId, visitId, annotate, sellersList }, admin] = [
    await commented(),
    await cast.admin(),
  ];
  await seller.call(feedbackApi.reportAbuse, { eventId, visitId, reason: 'abuse' });
  const [{ id: caseId }] = (await admin.call(moderationApi.cases, {})).items;
  const hiddenBy = async () => (await sellersList())[0].commentNotes.hiddenBy;

  await admin.call(moderationApi.decide, { caseId, status: 'hidden' });
  await annotate({ isHidden: false });
  expect(await hiddenBy()).toBe('admin');
  await annotate({ isHidden: true });
  await admin.call(moderationApi.decide, { caseId, status: 'dismissed' });
  expect(await hiddenBy()).toBe('agent');
});

test("the seller's list has comments first, then ratings alone, then the rest", async () => {
  const [{ agent, event, sellersList }, rater] = [await commented(), await cast.buyer()];
  server.clock.advance(1000);
  await cast.checkIn(rater, event);
  await cast.feedback(rater, event, { comment: '' });
  server.clock.advance(1000);
  await cast.addGuest(agent, event);
  expect((await sellersList()).map(({ feedback }) => feedback?.comment)).toEqual([
    'Pigsty.',
    '',
    undefined,
  ]);
});
