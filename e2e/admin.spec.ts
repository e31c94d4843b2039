import { api } from '@open-house/contract/api';
import { sql } from 'kysely';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  shown,
  tap,
  test,
  type,
} from './support/fixtures';

async function report(page, noun, reason) {
  await tap(page, `Report this ${noun}`);
  await choose(page, 'What is wrong?', reason);
  await type(page, 'Anything to add? (optional)', 'Please look.');
  await expectAccessible(page);
  await tap(page, 'Send to the admins');
  await sees(page, 'An admin will look at it.');
}

const caseOf = (page, text) => page.getByRole('article').filter({ hasText: text });

test('a listing is reported, hidden and its agent suspended, and both are undone', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent({ displayName: 'Shay Dee' });
  const { id } = await cast.listing(agent, { description: 'Wire a deposit to hold it.' });
  const buyer = await open(await cast.buyer(), `/listings/${id}`);
  await report(buyer, 'listing', 'Scam or spam');

  const [admin, lister] = [
    await open(await cast.admin(), '/admin'),
    await open(agent, `/listings/${id}/manage`),
  ];
  await follow(admin, 'Reported content');
  const reported = caseOf(admin, 'Wire a deposit');
  await expect(reported).toContainText('Scam or spam · Please look.');
  await expectAccessible(admin);
  await tap(reported, 'Hide');
  await sees(lister, 'An admin has hidden this listing');
  await buyer.reload();
  await sees(buyer, 'It may have been removed.');

  await choose(admin, 'Status', 'Hidden');
  await tap(reported, 'Suspend account');
  await tap(admin, 'Suspend');
  await sees(lister, 'If you think that is a mistake');
  await expectAccessible(lister);

  await tap(reported, 'Lift suspension');
  await sees(lister, 'An admin has hidden this listing');
  await tap(reported, 'Restore');
  await expect(shown(lister, 'An admin has hidden this listing')).toHaveCount(0);
  await admin.goto('/admin/audit-log');
  await expect(caseOf(admin, 'Suspended an account').first()).toContainText('Shay Dee');
});

test("a seller reports an anonymous visitor's comment, which an admin can only hide", async ({
  cast,
  open,
}) => {
  const [{ seller, listing, event }, buyer] = [await cast.openHouse(), await cast.buyer()];
  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event, { comment: 'Only a fool would live here.' });
  const home = await open(seller, `/listings/${listing.id}/activity`);
  await report(home, 'comment', 'Abusive or obscene');

  const reported = caseOf(await open(await cast.admin(), '/admin/moderation'), 'Only a fool');
  await expect(reported.getByRole('button')).toHaveText(['Dismiss', 'Hide']);
  await tap(reported, 'Hide');
  await expect(shown(home, 'Only a fool')).toHaveCount(0);
});

test('an admin sees a dead job, and Retry runs it', async ({ server, cast, open }) => {
  await sql`
    select graphile_worker.permanently_fail_jobs(
      array[(graphile_worker.add_job('prune-logs')).id], 'The disk is full.'
    )
  `.execute(server.db);
  const admin = await cast.admin();
  const page = await open(admin, '/admin');
  await follow(page, 'Jobs');
  const job = page.getByRole('article', { name: 'prune-logs' });
  await expect(job).toContainText(/1 dead.*The disk is full/);
  await expectAccessible(page);
  await tap(job, 'Retry');
  await sees(page, '1 job will run again.');
  await expect
    .poll(async () => (await admin.call(api.admin.jobs)).queues.map(({ name }) => name))
    .not.toContain('prune-logs');
});
