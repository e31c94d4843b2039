import { FakeFeed, property } from '../dev/stand-ins/fake-feed';
import { expect, expectAccessible, sees, tap, test } from './support/fixtures';

test("an admin syncs the feed, a buyer sees a home's credit, and its agent claims it", async ({
  server,
  cast,
  open,
}) => {
  const feed = new FakeFeed('reso');
  feed.put('Property', property(1, { ListAgentEmail: 'lena@wharf.test' }));
  feed.put('Property', property(2, { PropertyType: 'Residential Lease' }));
  server.operator.feed = { ...(await feed.start()), name: 'Bay MLS' };
  try {
    const admin = await open(await cast.admin(), '/admin/feed');
    await tap(admin, 'Sync now');
    await expect(admin.getByRole('article', { name: 'Listings' })).toContainText(
      /Up to date.*Synced/,
      { timeout: 30_000 },
    );
    await sees(admin, 'A rental, not a home for sale.');
    await expectAccessible(admin);

    const { listingId } = await server.db
      .selectFrom('feedHomes')
      .select('listingId')
      .executeTakeFirstOrThrow();
    const buyer = await open(await cast.buyer(), `/listings/${listingId}`);
    await expect(buyer.getByRole('button', { name: 'Call Lena Lister' })).toBeVisible();
    await sees(buyer, /comes from Bay MLS/);
    await expect(buyer.getByRole('button', { name: 'Request showing' })).toBeHidden();

    const agent = await open(await cast.agent({ memberId: 'BB100' }), `/listings/${listingId}`);
    await tap(agent, 'Yours? Claim it');
    await sees(agent, '1 home under BB100');
    await tap(agent, 'Email me a code');
    const [code] = /\d{6}/.exec(await agent.getByText(/your code is/).innerText());
    await agent.getByRole('textbox', { name: 'Code' }).fill(code);
    await tap(agent, 'Claim');
    await tap(agent, 'See your listings');
    await expect(agent.getByText(/1 Feed Street/).filter({ visible: true })).toBeVisible();

    await buyer.reload();
    await expect(buyer.getByRole('button', { name: 'Request showing' })).toBeVisible();
  } finally {
    delete server.operator.feed;
    feed.close();
  }
});
