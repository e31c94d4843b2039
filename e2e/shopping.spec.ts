import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { choose, expect, follow, sees, shown, tap, test, type } from './support/fixtures';
import { fillFeedback } from './support/steps';

test('a buyer weighs homes and compares them, while their agent follows live', async ({
  server,
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse({ address: '3 Quince Lane' });
  const cheaper = await cast.listing(agent, { address: '5 Medlar Court', price: '450000' });
  const ownAgent = await cast.agent({ displayName: 'Daniel Reyes' });
  const buyer = await cast.buyer({ displayName: 'Priya Shah', agentCode: ownAgent.agentCode });
  await buyer.call(favoritesApi.add, { listingId: cheaper.id });

  const permissions = ['clipboard-read', 'clipboard-write'];
  const desk = await open(ownAgent, '/agent/clients', { permissions });
  await sees(desk, '1 favorite');
  await tap(desk, 'Share code');
  await sees(desk, 'Copied');
  expect(await desk.evaluate(() => navigator.clipboard.readText())).toContain(
    `${server.url}/link-agent?code=${ownAgent.agentCode}`,
  );
  await desk.getByRole('radio', { name: 'Live feed' }).press('Space');

  await cast.checkIn(buyer, event);
  await cast.feedback(buyer, event, { overall: 3 });
  await sees(desk, 'Priya Shah visited anonymously');

  const phone = await open(buyer, '/buyer/history');
  await sees(phone, 'You left feedback');
  await tap(phone, 'Edit feedback');
  await sees(phone, 'Your feedback has been sent');
  await fillFeedback(phone, { stars: 5, comment: 'It grew on us.' });
  await sees(desk, 'It grew on us.');
  await follow(phone, 'It grew on us.');

  await sees(phone, /^You visited on/);
  await tap(phone, 'Favorite', 'checkbox');
  await tap(phone, 'Like', 'checkbox');
  await tap(phone, 'Add note');
  await type(phone, 'Note', 'Ask about the roof.');
  await phone.setViewportSize({ width: 844, height: 390 });
  await tap(phone, 'Save note');
  await phone.setViewportSize({ width: 390, height: 844 });
  await sees(phone, 'Your private note');
  await sees(phone, 'Only you and Daniel Reyes see your likes and notes.');
  await sees(desk, 'Ask about the roof.');
  await expect(desk.locator('body')).not.toContainText(buyer.anonCode);

  await tap(phone, 'Back');
  await tap(phone, 'Saved', 'tab');
  await expect(phone.getByRole('article', { name: '3 Quince Lane' })).toContainText('Liked');
  await tap(phone.getByRole('article', { name: '3 Quince Lane' }), 'Favorite', 'checkbox');
  await expect(shown(phone, 'Compare')).toHaveCount(0);
  await tap(phone, 'Undo');
  await tap(phone, 'Compare');
  const cells = (label) => phone.getByRole('cell', { name: new RegExp(`^${label}`) });
  await expect(cells('Price')).toHaveText(['Price$500,000', 'Price$450,000Lowest']);
  await expect(cells('Your rating').first().getByRole('img')).toHaveAccessibleName(/5 out of 5/);

  await choose(desk, 'Show', 'All clients');
  await follow(desk, 'Priya Shah 1 visit · 2 favorites');
  await choose(desk, 'Show', 'Likes');
  await expect(shown(desk, /^Priya [a-z]/)).toHaveText(['Priya liked a home']);
  await choose(desk, 'Show', 'Favorites');
  await tap(desk.getByRole('article', { name: '5 Medlar Court' }), 'Request showing');
  await expect(desk).toHaveURL(`/listings/${cheaper.id}/request-showing?buyerId=${buyer.id}`);
  await desk.goBack();
  await tap(desk, 'Remove client');
  await tap(desk, 'Remove');
  await sees(desk, 'No clients yet');
  await sees(phone, 'Daniel Reyes is no longer your agent');
});

test('with no signal a note still shows, and History knows of unsent feedback', async ({
  cast,
  open,
}) => {
  const { listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
  await buyer.call(favoritesApi.saveNote, { listingId: listing.id, note: 'Ask about the roof.' });
  const phone = await open(buyer, `/listings/${listing.id}`);
  await sees(phone, 'Ask about the roof.');
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .toContain('/thoughts');

  await phone.goto('/buyer/history');
  await tap(phone, 'Leave feedback');
  await choose(phone, 'Overall', '4 stars');
  await tap(phone, 'Back');
  await tap(phone, 'Finish your feedback');
  await phone.context().route('**/api/**', (route) => route.abort());
  await fillFeedback(phone);
  await sees(phone, 'Your feedback is saved, and waiting to send.');

  await phone.goto(`/listings/${listing.id}`);
  await sees(phone, 'Ask about the roof.');
});
