import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  shown,
  tap,
  test,
} from './support/fixtures';

test('a couple joins up, settles on an agent and sees where they differ', async ({
  cast,
  open,
}) => {
  const [lister, rita, tom] = await Promise.all(
    ['Alex Agent', 'Rita Moss', 'Tom Vale'].map((displayName) => cast.agent({ displayName })),
  );
  const ann = await cast.buyer({ displayName: 'Ann Lee', agentCode: rita.agentCode });
  const bo = await cast.buyer({ displayName: 'Bo Park', agentCode: tom.agentCode });
  for (const address of ['3 Quince Lane', '5 Medlar Court']) {
    const { id: listingId } = await cast.listing(lister, { address });
    await ann.call(favoritesApi.add, { listingId });
    await ann.call(favoritesApi.react, { listingId, reaction: 'like' });
    await ann.call(favoritesApi.saveNote, { listingId, note: 'I would pay more.' });
  }

  const hers = await open(ann, '/buyer/account', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await follow(hers, 'Household');
  await tap(hers, 'Invite someone');
  await tap(hers, 'Share the invitation');
  await sees(hers, 'Copied');
  const [link] = /\/join-household\S+/.exec(
    await hers.evaluate(() => navigator.clipboard.readText()),
  );

  const his = await open(bo, link);
  await tap(his, 'Continue');
  await sees(his, 'Earlier notes, unless you share them');
  await tap(his, 'Join the household');
  await sees(his, 'You have different agents.');
  await follow(his, /^Rita Moss/, 'radio');
  await tap(his, 'Join the household');
  await sees(his, 'Leave the household');
  await follow(his, 'Compare your votes');
  await sees(his, "Ann Lee's take");
  await expectAccessible(his);
  await his.setViewportSize({ width: 390, height: 480 });
  await his.getByRole('row').last().scrollIntoViewIfNeeded();
  await expect(his.getByRole('columnheader').first()).toBeInViewport();

  await follow(his, '3 Quince Lane');
  await tap(his, 'Dislike', 'checkbox');
  await expect(his.getByRole('group', { name: 'Ann Lee' })).toContainText('Liked');
  await expect(shown(his, 'I would pay more.')).toHaveCount(0);

  await hers.goto('/compare');
  await choose(hers, 'Show', 'Where you differ');
  await expect(hers.getByRole('columnheader')).toHaveText([/^3 Quince Lane/]);
  await follow(hers, '3 Quince Lane');
  await tap(hers, 'Edit note');
  await shown(hers, 'Share it with Bo Park').click();
  await tap(hers, 'Save note');
  await sees(his, 'I would pay more.');

  const desk = await open(rita, '/agent/clients');
  await follow(desk, 'Ann Lee and Bo Park 2 favorites');
  await choose(desk, 'Show', 'Favorites');
  await expect(desk.getByRole('group', { name: 'Bo Park' })).toContainText('Disliked');
});
