import { screen, waitFor } from '@testing-library/react-native';
import { addressOf, FAILED_STATE, personOf, sceneAt, TOUR } from '../../e2e/support/tour';
import { renderApp } from './render-app';
import { headerTitles } from './steps';

const scene = sceneAt(process.env.TEST_SERVER_URL);

describe.each(Object.entries(TOUR))('the %s', (name, stops) => {
  test.each(Object.entries(stops))('opens %s', async (route, words) => {
    await renderApp(personOf(name, scene), addressOf(route, scene));
    await waitFor(() => {
      const titles = headerTitles().filter((title) => title.includes(words));
      expect(titles.length + screen.queryAllByText(words, { exact: false }).length).not.toBe(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });
    expect(screen.queryByText(FAILED_STATE)).toBeNull();
  });
});
