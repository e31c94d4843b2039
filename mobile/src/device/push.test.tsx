import { nativeError, nativeHalf } from '../../test/native-halves';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

const permissions = nativeHalf('ExpoNotificationPermissionsModule');
const tokens = nativeHalf('ExpoPushTokenManager');
const setNotificationChannelAsync = jest.fn();
nativeHalf('ExpoNotificationChannelManager', { setNotificationChannelAsync });
const setNotificationCategoryAsync = jest.fn();
nativeHalf('ExpoNotificationCategoriesModule', { setNotificationCategoryAsync });

const { push } = jest.requireActual('./push');

const pushWith = (data) => ({ request: { content: { dataString: JSON.stringify(data) } } });

beforeAll(() => void jest.requireActual('./phone-push'));

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['unasked', { status: 'undetermined', granted: false, canAskAgain: true }],
  // Android asks once more after a first no.
  ['unasked', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('the permission is %s when the system says %j', async (permission, answer) => {
  permissions.getPermissionsAsync.mockResolvedValue(answer);
  expect(await push.permission()).toBe(permission);
});

test('push is asked for once its channels exist, and else left to the settings', async () => {
  permissions.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  await push.askPermission();
  expect(setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === 'android' ? ['default', 'panic'] : [],
  );

  const switchedOff = { status: 'denied', granted: true, canAskAgain: true };
  permissions.getPermissionsAsync.mockResolvedValue(switchedOff);
  await push.askPermission();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['panic', true],
  ['safety_reminder', true],
  ['offer_alert', false],
])('in the open app, a push of type %s makes a sound: %s', async (type, shouldPlaySound) => {
  const { handleNotificationAsync } = nativeHalf('ExpoNotificationsHandlerModule');
  DeviceEventEmitter.emit('onHandleNotification', { id: type, notification: pushWith({ type }) });
  await waitFor(() =>
    expect(handleNotificationAsync.mock.calls).toMatchObject([[type, { shouldPlaySound }]]),
  );
});

test('the tap that started the app is heard, and so is each until listening stops', async () => {
  const tapOn = (id) => ({ notification: pushWith({ id, route: `/alerts/${id}` }) });
  const emitter = nativeHalf('ExpoNotificationsEmitter');
  emitter.getLastNotificationResponse.mockReturnValue(tapOn('first'));
  const listener = jest.fn();
  const stop = push.onTap(listener);
  await waitFor(() => expect(emitter.clearLastNotificationResponse).toHaveBeenCalled());
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn('second'));
  await stop();
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn('third'));
  expect(listener.mock.calls.map(([{ route }]) => route)).toEqual([
    '/alerts/first',
    '/alerts/second',
  ]);
});

test("a showing is approved by its push's button, and not by a tap on the push", async () => {
  tokens.getDevicePushTokenAsync = jest
    .fn()
    .mockRejectedValue(nativeError('E_REGISTRATION_FAILED'));
  await expect(push.token()).rejects.toThrow();
  const [[, [button]]] = setNotificationCategoryAsync.mock.calls;

  const approval = { requestId: 'r1', slot: '2037-03-07T15:00:00.000Z' };
  const notification = pushWith({ id: 'n1', route: '/seller/schedule', ...approval });
  const emitter = nativeHalf('ExpoNotificationsEmitter');
  emitter.getLastNotificationResponse.mockReturnValue(null);
  const listener = jest.fn();
  const stop = push.onTap(listener);
  await waitFor(() => expect(emitter.clearLastNotificationResponse).toHaveBeenCalled());
  for (const actionIdentifier of ['expo.modules.notifications.actions.DEFAULT', button.identifier])
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { actionIdentifier, notification });
  await stop();
  expect(listener.mock.calls.map(([tap]) => tap.approval)).toEqual([undefined, approval]);
});

test('with the push service out of reach there is no token, and forgetting still clears the tray', async () => {
  const unreachable = jest.fn().mockRejectedValue(nativeError('E_REGISTRATION_FAILED'));
  tokens.getDevicePushTokenAsync = tokens.unregisterForNotificationsAsync = unreachable;
  await expect(push.token()).rejects.toThrow('E_REGISTRATION_FAILED');
  await push.forget();
  expect(nativeHalf('ExpoNotificationPresenter').dismissAllNotificationsAsync).toHaveBeenCalled();
});
