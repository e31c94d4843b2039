import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { HOUR } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { eraseSession } from '@/api/stored-session';
import { handleBackgroundFixes } from '@/features/safety/background-fixes';
import {
  GARDEN,
  guardedOpenHouse,
  noticesOf,
  raise,
} from '../../../server/src/features/safety/safety.test-data';
import { cast, renderApp } from '../render-app';
import { press, sees } from '../steps';

const flipToggle = () => press(/^Background location/, 'switch');
async function turnOn() {
  await flipToggle();
  await press('Agree and continue');
}
const expectRunning = ({ tracking }, isRunning) =>
  waitFor(() => expect(tracking.isRunning).toBe(isRunning));
const deliverFix = ({ tracking }) =>
  tracking.deliver({ ...GARDEN, accuracyMeters: 10, takenAt: new Date().toISOString() });
const cutSignal = () =>
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('No signal'));

async function trackedOpenHouse() {
  const openHouse = await guardedOpenHouse(cast);
  const device = await renderApp(openHouse.agent, '/safety');
  handleBackgroundFixes(device);
  await sees('GPS in the background can drain your battery.');
  expect(device.tracking.start).not.toHaveBeenCalled();
  await turnOn();
  await expectRunning(device, true);
  return { ...openHouse, device };
}

/** Ages what the phone has stored, as if it had lain in a drawer for five hours. */
function letEventEnd({ storage: { items } }) {
  const earlier = (instant) => new Date(Date.parse(instant) - 5 * HOUR).toISOString();
  for (const [key, json] of items) items.set(key, json.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, earlier));
}

afterEach(() => jest.restoreAllMocks());

test('the system asks only once the person has agreed to tracking with the app closed', async () => {
  const { tracking } = await renderApp(await cast.agent(), '/safety');
  await flipToggle();
  await sees(/collects your location .* even when the app is closed or not in use/);
  await press('Not now');
  await screen.findByRole('switch', { name: /^Background location/, checked: false });
  expect(tracking.askPermission).not.toHaveBeenCalled();
  await turnOn();
  await waitFor(() => expect(tracking.askPermission).toHaveBeenCalledTimes(1));
});

test('tracking needs the permission, the toggle and a live event', async () => {
  const agent = await cast.agent();
  const device = await renderApp(agent, '/safety');
  device.tracking.askPermission.mockResolvedValueOnce('denied');
  await turnOn();
  await sees("Allow location for Open House in your phone's settings.");
  await turnOn();
  await screen.findByRole('switch', { checked: true });
  expect(device.tracking.start).not.toHaveBeenCalled();

  const listing = await cast.listing(agent);
  const event = await cast.event(agent, listing);
  await expectRunning(device, true);
  await agent.call(eventsApi.cancel, { eventId: event.id });
  await expectRunning(device, false);

  await cast.event(agent, listing);
  await expectRunning(device, true);
  await flipToggle();
  await expectRunning(device, false);
});

test('with the app closed, fixes reach the server, outlast a lost signal and stop on a cancel', async () => {
  const { agent, event, dana, device } = await trackedOpenHouse();
  screen.unmount();
  const noSignal = cutSignal();
  await deliverFix(device);
  noSignal.mockRestore();
  await deliverFix(device);
  expect(device.tracking.isRunning).toBe(true);
  const { id } = await raise(agent, event);
  expect((await dana.call(safetyApi.alert, { alertId: id })).point).toMatchObject(GARDEN);

  await agent.call(eventsApi.cancel, { eventId: event.id });
  await deliverFix(device);
  expect(device.tracking.isRunning).toBe(false);
});

test('an alert fired with no signal goes out with a later fix, though the app stays closed', async () => {
  const { dana, device } = await trackedOpenHouse();
  const noSignal = cutSignal();
  fireEvent(screen.getByLabelText(/^Panic button/), 'accessibilityAction', {
    nativeEvent: { actionName: 'panic' },
  });
  await sees('Alert not sent yet');
  screen.unmount();
  await deliverFix(device);
  noSignal.mockRestore();
  expect(await noticesOf(dana, 'panic')).toEqual([]);

  await deliverFix(device);
  await deliverFix(device);
  expect(await noticesOf(dana, 'panic')).toHaveLength(1);
});

test.each([
  ['the event ends with no signal', ({ device }) => cutSignal() && letEventEnd(device)],
  ['the agent signs out', ({ device, agent }) => eraseSession(device, agent.id)],
  ['the session is ended elsewhere', ({ agent }) => agent.call(accountsApi.signOut)],
])('when %s, the next fix stops tracking, and so does a relaunch', async (_, happen) => {
  const tracked = await trackedOpenHouse();
  const { device } = tracked;
  screen.unmount();
  await happen(tracked);
  await deliverFix(device);
  expect(device.tracking.isRunning).toBe(false);

  device.tracking.isRunning = true;
  await renderApp(null, '/outbox', device);
  await expectRunning(device, false);
});
