import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { auditApi } from '@open-house/contract/audit/endpoints';
import { NOT_FOUND, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { ALREADY_PUBLISHED, listingsApi } from '@open-house/contract/listings/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { searchApi } from '@open-house/contract/search/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let admin, agent, seller, listing, event, buyer, listingId, eventId;
// Search shows one listing of a home, so each test's is in another ZIP.
let lastZip = 2138;
beforeEach(async () => {
  await server.db.deleteFrom('moderationCases').execute();
  server.clock.advance(MINUTE);
  [admin, buyer] = [await cast.admin(), await cast.buyer({ displayName: 'Rude Rudy' })];
  ({ agent, seller, listing, event } = await cast.openHouse({
    description: 'No children.',
    zip: `0${(lastZip += 1)}`,
  }));
  [listingId, eventId] = [listing.id, event.id];
});

const cases = async (status) => (await admin.call(moderationApi.cases, { status })).items;
const decide = ({ id }, status) => admin.call(moderationApi.decide, { caseId: id, status });
const titlesOf = async (person, type) =>
  (await person.call(notificationsApi.list)).items.flatMap((it) =>
    it.type === type ? it.title : [],
  );

describe('a listing', () => {
  const report = (person, note) =>
    person.call(listingsApi.reportAbuse, { listingId, reason: 'discrimination', note });
  const isFound = async () =>
    (await buyer.call(searchApi.listings, {})).items.some(({ id }) => id === listingId);

  test('is one case however many report it, with the words as they were and no reporter', async () => {
    await Promise.all([report(buyer, 'Unlawful'), report(buyer, 'Unlawful'), report(seller)]);
    await agent.call(listingsApi.update, { listingId, description: 'All are welcome.' });
    await report(await cast.buyer());
    await buyer.call(accountsApi.deleteAccount);

    const queue = await cases();
    expect(queue).toMatchObject([
      {
        kind: 'listing',
        text: '12 Elm Street, Cambridge, MA 02139\nNo children.',
        author: { id: agent.id, displayName: 'Alex Agent', isSuspended: false },
        reportCount: 3,
      },
    ]);
    expect(queue[0].latestReports.map(({ note }) => note)).toContain('Unlawful');
    expect(JSON.stringify(queue)).not.toContain(seller.id);
    expect(await titlesOf(admin, 'abuse_reported')).toEqual(['A listing was reported']);
  });

  test('once hidden is shut to all but its parties and admins, whatever its agent does, until it is restored', async () => {
    await report(buyer);
    const [reported] = await cases();
    await decide(reported, 'hidden');
    await expectRefusal(
      agent.call(listingsApi.update, { listingId, status: 'draft' }),
      ALREADY_PUBLISHED,
    );
    await cast.checkIn(await cast.buyer(), event);
    await expectRefusal(buyer.call(eventsApi.get, { eventId }), NOT_FOUND);
    for (const status of ['withdrawn', 'active'])
      await agent.call(listingsApi.update, { listingId, status });

    expect(await isFound()).toBe(false);
    await expectRefusal(buyer.call(listingDetailsApi.get, { listingId }), NOT_FOUND);
    expect((await server.app.inject(links.sharedListing(listingId))).statusCode).toBe(404);
    for (const person of [seller, admin])
      expect(await person.call(listingDetailsApi.get, { listingId })).toMatchObject({
        isPublic: false,
      });
    expect([await cases(), await cases('hidden')]).toMatchObject([[], [{ id: reported.id }]]);

    server.clock.advance(MINUTE);
    await decide(reported, 'dismissed');
    expect(await isFound()).toBe(true);
    expect(await titlesOf(agent, 'moderation_decided')).toEqual([
      'An admin restored 12 Elm Street',
      'An admin hid 12 Elm Street',
    ]);
  });

  test('comes back to the queue, as it now reads, when it is reported after a dismissal', async () => {
    await report(buyer);
    await decide((await cases())[0], 'dismissed');
    expect(await titlesOf(agent, 'moderation_decided')).toEqual([]);
    await agent.call(listingsApi.update, { listingId, description: 'Wire a deposit.' });
    await report(buyer);
    expect(await cases()).toMatchObject([{ text: expect.stringContaining('Wire a deposit.') }]);
  });

  test('cannot be reported without end', async () => {
    const reports = Array.from({ length: 101 }, () => report(buyer));
    expect(await refusalsAmong(reports)).toEqual([TOO_MANY_TRIES.code]);
  });
});

describe('a comment', () => {
  async function comment(anonymous) {
    const { id: visitId } = await cast.checkIn(buyer, event, { anonymous });
    await cast.feedback(buyer, event, { comment: 'A slur.' });
    return (person) => person.call(feedbackApi.reportAbuse, { eventId, visitId, reason: 'abuse' });
  }

  test('is hidden from the console and from sent reports, even after an edit, and its ratings stay', async () => {
    const report = await comment(false);
    const { id: reportId } = await agent.call(reportsApi.send, { listingId });
    await cast.feedback(buyer, event, { comment: 'Sorry.' });
    const shown = async () =>
      [
        await agent.call(visitsApi.attendees, { eventId }),
        await seller.call(reportsApi.visitors, { reportId }),
      ].map(({ items: [{ feedback }] }) => [feedback.overall, feedback.comment]);

    await report(seller);
    const [reported] = await cases();
    expect(reported.author).toMatchObject({ id: buyer.id });
    expect(reported.text.split('\n\n').sort()).toEqual(['A slur.', 'Sorry.']);

    await decide(reported, 'hidden');
    await cast.feedback(buyer, event, { comment: 'Not sorry.' });
    expect(await shown()).toEqual([
      [4, ''],
      [4, ''],
    ]);
    await decide(reported, 'dismissed');
    expect(await shown()).toEqual([
      [4, 'Not sorry.'],
      [4, 'A slur.'],
    ]);
  });

  test('of an anonymous author shows an admin only its text, and its author alone is told', async () => {
    await (
      await comment(true)
    )(agent);
    const [reported] = await cases();
    expect(reported).toMatchObject({ kind: 'comment', text: 'A slur.', author: null, route: null });
    await decide(reported, 'hidden');

    const seen = JSON.stringify([
      reported,
      (await admin.call(auditApi.log)).items.filter(
        ({ createdAt }) => createdAt === server.clock.now(),
      ),
      await admin.call(notificationsApi.list),
    ]);
    for (const mark of [buyer.id, buyer.anonCode, 'Rudy', listingId, eventId])
      expect(seen).not.toContain(mark);
    expect(await titlesOf(buyer, 'moderation_decided')).toEqual([
      'An admin hid your comment on 12 Elm Street',
    ]);
  });

  test('cannot be reported by an agent who joined too late to see it, nor when it is blank', async () => {
    const report = await comment(true);
    server.clock.advance(MINUTE);
    await expectRefusal(report(await cast.coAgent(agent, listing)), NOT_FOUND);
    await cast.feedback(buyer, event, { comment: '' });
    await expectRefusal(report(agent), NOT_FOUND);
  });
});
