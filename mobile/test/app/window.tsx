import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Modal } from 'react-native';
import { guardedOpenHouse, raise } from '../../../server/src/features/safety/safety.test-data';
import { cast, renderApp } from '../render-app';
import { press, sees, seesTitle, type } from '../steps';

afterEach(() => jest.restoreAllMocks());

test("a pushed screen has the phone's header, with our Back only where a link opened it", async () => {
  await renderApp(await cast.buyer(), '/activity');
  await seesTitle('Activity');
  await press('Notification settings');
  await seesTitle('Notifications');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  act(() => router.back());
  await press('Back');
  await screen.findByRole('button', { name: 'Filters' });
});

test('one sheet follows another with no modal, and only the panic button is in reach beside it', async () => {
  const { agent, event } = await cast.openHouse();
  await renderApp(agent, `/events/${event.id}/console`);
  await press('Kiosk');
  await type('Choose a PIN', '4711');
  await press('Start kiosk');
  await press('Leave kiosk');
  await press('Forgot the PIN?');
  await screen.findByLabelText('Password');

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(screen.queryByRole('button', { name: 'Sign in here' })).toBeNull();
  expect(screen.getAllByRole('button', { name: /^Panic button/ })).toHaveLength(1);
  await press('Close');
  await screen.findByRole('button', { name: 'Sign in here' });
});

test("the phone's back button closes a sheet, and not the screen under it", async () => {
  await renderApp(await cast.buyer());
  await screen.findByRole('button', { name: 'Filters' });
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press('Filters');
  await sees('Show homes');

  // The newest listener is asked first, and stops the press by answering true.
  const [, onBack] = listen.mock.calls.at(-1);
  act(() => expect(onBack()).toBe(true));
  await waitFor(() => expect(screen.queryAllByText('Show homes').length).toBe(0));
});

test('a safety alert opens on top of a sheet, which comes back as it was left', async () => {
  const { agent, event, dana } = await guardedOpenHouse(cast);
  await renderApp(dana);
  await press('Filters');
  await type('Minimum price', '450');

  await raise(agent, event);
  await screen.findByRole('button', { name: 'Call 911' });
  expect(screen.queryByText('Show homes')).toBeNull();

  act(() => router.back());
  expect(await screen.findByLabelText('Minimum price')).toHaveDisplayValue(/450/);
});

test("a button in the phone's header keeps its sheet open while the screen changes", async () => {
  const { agent, event } = await cast.openHouse();
  await renderApp(agent, `/events/${event.id}/console`);
  await press('Event tools');
  await cast.checkIn(await cast.buyer(), event);
  await screen.findAllByText(/^(Buyer #|Bea Buyer)/, { includeHiddenElements: true });

  await press('Change the host', 'link');
  await seesTitle('Change the host');
});
