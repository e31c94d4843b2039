import { reportLinksApi } from '@open-house/contract/report-links/endpoints';
import { expect, follow, sees, tap, test } from './support/fixtures';

test('an agent picks a seller whom they linked before, then finds a link and revokes it', async ({
  server,
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const { id: listingId } = await cast.listing(agent);
  const sendTo = `olive-${listingId}@example.test`;
  await agent.call(reportLinksApi.share, { listingId, recipient: 'Olive Owner', sendTo });
  const page = await open(agent, `/listings/${listingId}/showings`);
  await tap(page, 'Send a showings link');
  await tap(page, 'Olive Owner');
  await tap(page, 'Create link');
  await sees(page, 'Link sent to Olive Owner.');
  expect(server.messageSender.sentTo(sendTo)).toHaveLength(2);

  await page.goto('/agent/account');
  await follow(page, 'Private links');
  const link = page
    .getByRole('article', { name: 'Link for Olive Owner' })
    .filter({ hasText: 'Reports · 12 Elm Street' });
  await tap(link, 'Revoke');
  await tap(page, 'Revoke link');
  await expect(link).toContainText('Revoked');
});
