import { readFileSync } from 'node:fs';
import { photosApi } from '@open-house/contract/photos/endpoints';
import { fireEvent, screen } from '@testing-library/react-native';
import { cast, renderApp } from '../render-app';
import { press, sees } from '../steps';

test('a swipe turns the photo, which opens whole at the same place', async () => {
  const agent = await cast.agent();
  const photos = [];
  for (const path of ['assets/icon.png', 'public/icon-192.png', 'public/icon-512.png']) {
    const file = new File([readFileSync(path)], 'photo.png');
    photos.push((await agent.call(photosApi.upload, { file })).id);
  }
  const { id } = await cast.listing(agent, { photos });
  await renderApp(null, `/listings/${id}`);

  const cover = await screen.findByLabelText('Photo 1 of 3');
  expect(screen.queryByLabelText('Photo 3 of 3')).toBeNull();
  fireEvent(cover, 'pageSelected', { nativeEvent: { position: 1 } });
  await sees('2 of 3');

  fireEvent.press(screen.getByLabelText('Photo 2 of 3'));
  await press('Next photo');
  await sees('3 of 3');
});
