import { shareNote } from '../server/src/features/private-links/scene.test-data';
import { expect, follow, tap, test } from './support/fixtures';

test('an agent finds a link that they issued, and revokes it', async ({ server, cast, open }) => {
  const agent = await cast.agent();
  await shareNote(server, agent, await cast.listing(agent));
  const page = await open(agent, '/agent/account');
  await follow(page, 'Private links');
  const link = page.getByRole('article', { name: 'Link for Olive Owner' });
  await expect(link).toContainText('A note · 12 Elm Street');
  await tap(link, 'Revoke');
  await tap(page, 'Revoke link');
  await expect(link).toContainText('Revoked');
});
