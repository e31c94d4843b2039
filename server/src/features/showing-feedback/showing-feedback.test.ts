import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { links } from '@open-house/contract/core/links';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { showingFeedbackApi } from '@open-house/contract/showing-feedback/endpoints';
import {
  FEEDBACK_GIVEN,
  NO_FEEDBACK_WANTED,
} from '@open-house/contract/showing-feedback/showing-feedback';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { OPINIONS } from '../../../test/cast';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { shareReports } from '../report-links/link.test-data';
import { showableHome } from '../showings/showable.test-data';
import { feedbackReminder } from './ask';

const { server, cast } = useTestServer();

test('the showing agent is asked once and reminded once, unless they answer or never came', async () => {
  const { robin, ask, tick } = await showableHome(server, cast, { approval: 'none' });
  const [silent, answered, missed] = [await ask(1), await ask(2), await ask(3)];
  await tick(3);
  await robin.call(showingsApi.reportOutcome, { requestId: silent.id, outcome: 'left' });
  await robin.call(showingsApi.reportOutcome, { requestId: missed.id, outcome: 'no_show' });
  await robin.call(showingFeedbackApi.give, { requestId: answered.id, ...OPINIONS });
  await expectRefusal(
    robin.call(showingFeedbackApi.give, { requestId: missed.id, ...OPINIONS }),
    NO_FEEDBACK_WANTED,
  );
  for (const hours of [27, 60]) {
    await tick(hours);
    await server.runJob(feedbackReminder);
  }
  const notices = await noticesOf(server, robin, 'feedback_reminder');
  const timesAsked = ({ id }) => notices.filter(({ route }) => route.endsWith(id)).length;
  expect([silent, answered, missed].map(timesAsked)).toEqual([2, 1, 0]);
});

test("it joins the seller's figures and reports, and a report that was sent stays as it was", async () => {
  const { agent, seller, buyer, robin, listing, listingId, ask, tick } = await showableHome(
    server,
    cast,
    { approval: 'none' },
  );
  const event = await cast.event(agent, listing);
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event);
  const [first, second] = [await ask(1), await ask(2)];
  const opinions = { ...OPINIONS, overall: 2, priceOpinion: 'high', comment: 'The roof is tired.' };
  const give = ({ id }, changes) =>
    robin.call(showingFeedbackApi.give, { requestId: id, ...opinions, ...changes });
  await expectRefusal(give(first), NO_FEEDBACK_WANTED);
  await tick(3);
  await Promise.all([give(first), give(first)]);
  await expectRefusal(give(first, { overall: 5 }), FEEDBACK_GIVEN);

  const summary = {
    visits: 1,
    feedbackCount: 2,
    averageOverall: 3,
    priceSplit: { low: 0, fair: 50, high: 50 },
  };
  expect(await seller.call(reportsApi.summary, { listingId })).toMatchObject(summary);
  const { id: reportId } = await agent.call(reportsApi.send, { listingId });
  await tick(4);
  await give(second);
  expect(await seller.call(reportsApi.get, { reportId })).toMatchObject({
    summary: { ...summary, interest: { maybe: 2 } },
    showingFeedback: [{ agent: { name: 'Robin Rep' }, ...opinions }],
  });
  const { bytes } = await seller.call(reportsApi.pdf, { reportId });
  expect((await extractText(bytes, { mergePages: true })).text).toContain(opinions.comment);

  await robin.call(accountsApi.deleteAccount);
  expect((await seller.call(showingFeedbackApi.ofListing, { listingId })).items[0]).toMatchObject({
    agent: { name: 'A former agent' },
    ...opinions,
  });
});

test('an agent who has shown the home gets its offer alerts, and one who has only booked does not', async () => {
  const { agent, robin, listingId, ask, tick } = await showableHome(server, cast, {
    approval: 'none',
  });
  const tomorrows = await cast.agent();
  await Promise.all([ask(1), ask(2), ask(24, tomorrows)]);
  await tick(3);
  await agent.call(offerAlertsApi.send, {
    listingId,
    message: 'Best by Monday.',
    sellerApproved: true,
  });
  await server.runJobs();
  expect(await noticesOf(server, robin, 'offer_alert')).toHaveLength(1);
  expect(await noticesOf(server, tomorrows, 'offer_alert')).toEqual([]);
});

test('a seller can report its comment, which an admin can hide and restore', async () => {
  const { agent, seller, robin, listingId, ask, tick } = await showableHome(server, cast, {
    approval: 'none',
  });
  const [{ id: requestId }, admin] = [await ask(1), await cast.admin()];
  await tick(2);
  await robin.call(showingFeedbackApi.give, { requestId, ...OPINIONS });
  const shown = async () =>
    (await seller.call(showingFeedbackApi.ofListing, { listingId })).items[0];

  const showingFeedbackId = (await shown()).id;
  await seller.call(showingFeedbackApi.reportAbuse, { showingFeedbackId, reason: 'abuse' });
  const [reported] = (await admin.call(moderationApi.cases)).items;
  expect(reported).toMatchObject({ text: OPINIONS.comment, author: { id: robin.id } });
  await admin.call(moderationApi.decide, { caseId: reported.id, status: 'hidden' });
  expect(await shown()).toMatchObject({
    ...OPINIONS,
    comment: '',
    commentNotes: { hiddenBy: 'admin' },
  });
  expect(await noticesOf(server, robin, 'moderation_decided')).toHaveLength(1);
  await agent.call(showingFeedbackApi.annotate, { showingFeedbackId, isHidden: false });
  expect(await shown()).toMatchObject({ comment: '' });
  await admin.call(moderationApi.decide, { caseId: reported.id, status: 'dismissed' });
  expect(await shown()).toMatchObject(OPINIONS);
});

test("the listing's agent hides a comment and adds context, in sent reports too, and its author sees neither", async () => {
  const { agent, seller, robin, listing, listingId, ask, tick } = await showableHome(server, cast, {
    approval: 'none',
  });
  const { id: requestId } = await ask(1);
  await tick(2);
  const give = () => robin.call(showingFeedbackApi.give, { requestId, ...OPINIONS });
  await give();
  await tick(3);
  const { id: reportId, showingFeedback } = await agent.call(reportsApi.send, { listingId });
  const authorsCopy = await robin.call(showingFeedbackApi.get, { requestId });
  await agent.call(showingFeedbackApi.annotate, {
    showingFeedbackId: showingFeedback[0].id,
    isHidden: true,
    context: 'They came in the rain.',
  });

  const { bytes } = await seller.call(reportsApi.pdf, { reportId });
  const { linkToken } = await shareReports(agent, listing);
  for (const text of [
    (await extractText(bytes, { mergePages: true })).text,
    (await server.app.inject(links.reports(linkToken))).body,
  ]) {
    expect(text).toMatch(/hid this comment as abusive.*They came in the rain/s);
    expect(text).not.toContain(OPINIONS.comment);
  }
  expect((await seller.call(showingFeedbackApi.ofListing, { listingId })).items).toMatchObject([
    { comment: '', commentNotes: { hiddenBy: 'agent', context: 'They came in the rain.' } },
  ]);
  await give();
  expect(await robin.call(showingFeedbackApi.get, { requestId })).toEqual(authorsCopy);
});
