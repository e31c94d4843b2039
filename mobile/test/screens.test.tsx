import { screen, waitFor } from '@testing-library/react-native';
import { addressOf, FAILED_STATE, personOf, TOUR } from '../../e2e/support/tour';
import { fakeDevice } from './fake-device';
import { renderApp } from './render-app';

let scene;
beforeAll(async () => {
  scene = await (await fetch(process.env.TEST_SCENE_URL)).json();
});

describe.each(Object.entries(TOUR))('the %s', (name, stops) => {
  test.each(Object.entries(stops))('opens %s', async (route, words) => {
    const device = { ...fakeDevice(), serverUrl: scene.serverUrl };
    await renderApp(personOf(name, scene), addressOf(route, scene), device);
    await waitFor(() => {
      screen.getAllByText(words, { exact: false });
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });
    expect(screen.queryByText(FAILED_STATE)).toBeNull();
  });
});
