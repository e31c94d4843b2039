import { setTimeout as sleep } from 'node:timers/promises';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { resetPassword } from '../../../server/src/features/accounts/codes.test-data';
import {
  GARDEN,
  guardedOpenHouse,
  noticesOf,
  raise,
} from '../../../server/src/features/safety/safety.test-data';
import { cast, renderApp } from '../render-app';
import { press, sees } from '../steps';

const goTo = (route) => act(() => router.push(route));
const goBack = () => act(() => router.back());

const panicButton = () => screen.findByLabelText(/^Panic button/);

async function hold(milliseconds) {
  const button = await panicButton();
  const held = sleep(milliseconds);
  fireEvent(button, 'pressIn');
  await held;
  fireEvent(button, 'pressOut');
}

const fireByScreenReader = async () =>
  fireEvent(await panicButton(), 'accessibilityAction', { nativeEvent: { actionName: 'panic' } });

const firstText = ({ composer }) =>
  waitFor(() => {
    expect(composer.open).toHaveBeenCalled();
    const [phones, body] = composer.open.mock.calls[0];
    return { phones, body };
  });

afterEach(() => jest.restoreAllMocks());

test('acceptance 11: a 2-second hold pushes the location and opens the composer, and 1.5 seconds does nothing', async () => {
  const { agent, dana, lee } = await guardedOpenHouse(cast);
  const device = await renderApp(agent, '/safety');
  const takenAt = new Date().toISOString();
  device.location.lastKnown.mockResolvedValue({ ...GARDEN, accuracyMeters: 12, takenAt });

  await sees('Push and text');
  await hold(1_500);
  await sleep(1_000);
  expect(device.haptics.tick).toHaveBeenCalled();
  expect(device.composer.open).not.toHaveBeenCalled();
  expect((await agent.call(safetyApi.plan)).alert).toBeNull();

  await hold(2_100);
  const { phones, body } = await firstText(device);
  expect(phones).toEqual([dana.phone, lee.phone]);
  expect(body).toMatch(/Alex Agent, \w{3}, \w{3} \d+ at [\d:]+ [AP]M/);
  expect(body).toContain('12 Elm Street, Cambridge, MA 02139');
  expect(body).toContain('query=42.36581,-71.10432');
  await sees('Push sent');
  expect(await noticesOf(dana, 'panic')).toMatchObject([{ data: { location: GARDEN } }]);

  await press('Call 911');
  expect(device.otherApps.dial).toHaveBeenCalledWith('911');
});

test('with two events on and no position, the alert names the home whose console is open', async () => {
  const { agent, event } = await guardedOpenHouse(cast);
  const other = await cast.event(agent, await cast.listing(agent, { address: '7 Quay Lane' }));
  const device = await renderApp(agent, `/events/${event.id}/console`);
  await sees('7 Quay Lane');
  goTo(`/events/${other.id}/console`);
  await sees(other.checkInCode);
  goBack();
  await fireByScreenReader();
  expect((await firstText(device)).body).toContain('12 Elm Street');
  await sees('Push sent');
});

test('a sheet opened during an alert keeps its room, with the panel one tap away', async () => {
  const { agent, event } = await guardedOpenHouse(cast);
  await renderApp(agent, `/events/${event.id}/console`);
  await fireByScreenReader();
  await sees('Push sent');
  await press('Kiosk');
  await sees('Choose a PIN');
  expect(screen.queryByText('Call 911')).toBeNull();
  await press('Open alert');
  await sees('Call 911');
});

test('after a relaunch with no signal and a hung GPS, the composer opens, and the alert follows once', async () => {
  const { agent, dana } = await guardedOpenHouse(cast);
  await agent.call(safetyApi.setTimer, { isOn: true });
  const device = await renderApp(agent, '/outbox');
  await panicButton();
  screen.unmount();

  await device.storage.removeItem(`account:${agent.id}:queries`);
  device.location.lastKnown.mockReturnValue(new Promise(() => {}));
  const noSignal = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('No signal'));
  await renderApp(null, '/settings', device);
  await fireByScreenReader();
  const { body } = await firstText(device);
  expect(body).toContain('query=42.36560,-71.10400');
  await sees('Alert not sent yet');
  await sees('12 Elm Street, Cambridge, MA 02139');
  await press('Sign out');
  await sees(/has not been sent to anyone yet.*timer keeps running.*no panic button/s);
  screen.unmount();

  noSignal.mockRestore();
  await renderApp(null, '/outbox', device);
  await press('Open alert');
  await sees('Push sent');
  expect(await noticesOf(dana, 'panic')).toHaveLength(1);
  const page = await fetch(/Latest position: (.+)/.exec(body)[1]);
  expect(await page.text()).toContain('Alex Agent needs help');
});

test('with lapsed verification and an ended session, the composer and the dialer still work', async () => {
  const { agent } = await guardedOpenHouse(cast);
  await cast.setAgentStatus(agent, 'pending');
  const device = await renderApp(agent, '/outbox');
  await panicButton();
  await agent.call(accountsApi.signOut);

  device.composer.open.mockResolvedValue('cancelled');
  await fireByScreenReader();
  expect((await firstText(device)).body).toContain('12 Elm Street');
  await sees('Your own text was not sent');
  await sees(/Your session has ended, so it goes out once you sign in again/);
  await press('Call 911');
  expect(device.otherApps.dial).toHaveBeenCalledWith('911');
});

test('a tablet that cannot text, call or store anything says so, and still pushes', async () => {
  const { agent } = await guardedOpenHouse(cast);
  const device = await renderApp(agent, '/outbox');
  await panicButton();
  device.composer.open.mockResolvedValue('unavailable');
  device.otherApps.dial.mockResolvedValue('unavailable');
  const { setItem } = device.storage;
  device.storage.setItem = (key, value) =>
    key.includes('safety') ? Promise.reject(new Error('The disk is full')) : setItem(key, value);

  await fireByScreenReader();
  await sees('Push sent');
  await press('Share it another way');
  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('I need help'));
  await press('Call 911');
  await sees("This device can't make calls. Dial 911 on a phone.");
});

test('a contact who opens the app during an alert is taken straight to it', async () => {
  const { agent, event, dana } = await guardedOpenHouse(cast);
  await raise(agent, event);
  const { otherApps } = await renderApp(dana);
  await sees('Alex Agent needs help');
  await press('Call Alex');
  expect(otherApps.dial).toHaveBeenCalledWith('+16175550142');
});

test('a host whose contacts a reset turned off is told so, can still fire, and turns them on in one tap', async () => {
  const { agent, event, dana } = await guardedOpenHouse(cast);
  const owner = await resetPassword({ url: process.env.TEST_SERVER_URL }, agent);
  const device = await renderApp(owner, `/events/${event.id}/console`);
  await sees('Your panic button and timer alert nobody');
  await sees(/turned off:\sDana at .*\sLee at/);
  await fireByScreenReader();
  expect((await firstText(device)).phones).toEqual([]);

  await press('Turn back on');
  await waitFor(() => expect(screen.queryAllByText(/Your password reset/).length).toBe(0));
  expect((await owner.call(safetyApi.plan)).contacts).toHaveLength(2);
  expect(await noticesOf(dana, 'panic')).toHaveLength(1);
});

test('an agent who waits for approval asks for no safety plan, and a lapsed host keeps the button', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  await renderApp(await cast.agent({ status: 'pending' }), '/safety');
  await waitFor(() => expect(requests.mock.calls.join()).toContain('/me/incoming-alert'));
  expect(requests.mock.calls.join()).not.toContain('/me/safety');
  screen.unmount();

  const { agent } = await guardedOpenHouse(cast);
  await cast.setAgentStatus(agent, 'pending');
  await renderApp(agent, '/outbox');
  await panicButton();
});
