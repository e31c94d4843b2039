import { randomUUID } from 'node:crypto';
import { takesNewId } from '@open-house/contract/core/endpoint';
import { ID_TAKEN } from '@open-house/contract/core/errors';
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { spanFrom } from '@open-house/contract/events/span';
import { expect, test } from 'vitest';
import { PURCHASE } from '../src/features/closings/closing.test-data';
import { HOME } from './cast';
import { expectRefusal, TEST_START, useTestServer } from './test-server';
import { FEATURES, stage } from './world';

const { server, cast } = useTestServer();

/** The table that each adds to, and its input where the feature's scene gives none. */
const CREATIONS = {
  'closings.addStep': ['milestones', { title: 'Survey', due: '2037-03-20' }],
  'closings.startPurchase': ['closings', PURCHASE],
  'compliance.addItem': ['complianceItems', { title: 'Survey', stage: 'at_offer' }],
  'compliance.recordPaper': ['disclosureRecords', { kind: 'posted', happenedOn: '2037-02-01' }],
  'contacts.create': ['contacts'],
  'events.create': ['events', { type: 'private', ...spanFrom(later(TEST_START, DAY), HOUR) }],
  'listings.create': ['listings', { ...HOME, mlsNumber: '7100' }],
  'offerAlerts.send': ['offerAlerts'],
  'offers.send': ['offers'],
  'reports.send': ['reports'],
  'showings.enter': ['showingRequests'],
  'texting.start': ['textRuns'],
  'tours.create': ['tours'],
};

const RETRIED = FEATURES.flatMap(({ feature, endpoints }) =>
  endpoints.filter(takesNewId).map((endpoint) => ({ feature, endpoint })),
);

const countRows = async (table) =>
  (await server.db.selectFrom(table).select('id').execute()).length;

test.each(RETRIED)(
  '$endpoint.path makes one thing of three attempts, and each succeeds',
  async ({ feature, endpoint }) => {
    const { send, inputs } = await stage(server, cast, feature);
    const [table, input = inputs[endpoint.name]] = CREATIONS[`${feature}.${endpoint.name}`];
    const id = randomUUID();
    const attempt = () => send('agent', endpoint, { ...input, id });
    const rowsBefore = await countRows(table);

    const together = await Promise.all([attempt(), attempt()]);
    const noticesSent = await countRows('notifications');
    const retry = await attempt();

    expect(retry.statusCode).toBeLessThan(300);
    expect(together.map(({ body }) => body)).toEqual([retry.body, retry.body]);
    expect(await countRows(table)).toBe(rowsBefore + 1);
    expect(await countRows('notifications')).toBe(noticesSent);
  },
);

test("another agent's id gives nothing of theirs away", async () => {
  const [owner, other] = await Promise.all([cast.agent(), cast.agent()]);
  const { id } = await cast.listing(owner, { status: 'draft' });
  await expectRefusal(cast.listing(other, { id }), ID_TAKEN);
});
