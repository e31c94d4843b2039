// The device's own code and Expo's JavaScript run here. The tests play the native halves.
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

// jest-expo makes a new double at each call, and a test must hold the one that the library has.
const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
const doubles = {
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
};
const nativeHalf = (name) => (doubles[name] ??= requireNativeModule(name));
core.requireNativeModule = nativeHalf;
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const { location } = jest.requireActual('./location');
const { phonePush } = jest.requireActual('./phone-push');
const { tracking } = jest.requireActual('./tracking');

const gps = nativeHalf('ExpoLocation');
const tasks = nativeHalf('ExpoTaskManager');

const TAKEN_AT = '2037-03-01T18:00:00.000Z';
const positionAt = (latitude) => ({
  coords: { latitude, longitude: -71, accuracy: 9 },
  timestamp: Date.parse(TAKEN_AT),
});
const pushWith = (data) => ({ request: { content: { dataString: JSON.stringify(data) } } });

beforeEach(() => {
  jest.clearAllMocks();
  gps.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  gps.hasServicesEnabledAsync.mockResolvedValue(true);
});

test('tracking does not start without the permission, or with location services off', async () => {
  gps.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await tracking.start()).toBe('denied');
  gps.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await tracking.start()).toBe('unavailable');
  expect(gps.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a stop that follows a slow start leaves tracking stopped', async () => {
  let isRunning = false;
  gps.startLocationUpdatesAsync.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    isRunning = true;
  });
  gps.hasStartedLocationUpdatesAsync.mockImplementation(async () => isRunning);
  gps.stopLocationUpdatesAsync.mockImplementation(async () => void (isRunning = false));
  const [outcome] = await Promise.all([tracking.start(), tracking.stop()]);
  expect({ outcome, isRunning }).toEqual({ outcome: 'started', isRunning: false });
});

test("the system's task passes on the newest fix of a burst, and outlasts an error", async () => {
  const listener = jest.fn(async () => {});
  tracking.onFix(listener);
  await tracking.start();
  const executionInfo = { taskName: gps.startLocationUpdatesAsync.mock.lastCall[0] };
  for (const wake of [
    { data: null, error: { message: 'No fix' } },
    { data: { locations: [positionAt(41), positionAt(42)] } },
    { data: { locations: [positionAt(43)] } },
  ])
    DeviceEventEmitter.emit(tasks.EVENT_NAME, { ...wake, executionInfo });

  await waitFor(() => expect(tasks.notifyTaskFinishedAsync).toHaveBeenCalledTimes(3));
  expect(listener.mock.calls).toEqual([
    [{ lat: 42, lng: -71, accuracyMeters: 9, takenAt: TAKEN_AT }],
  ]);
});

test("an alert's fix raises no dialog", async () => {
  gps.getCurrentPositionAsync.mockResolvedValue(positionAt(42));
  expect(await location.withoutAsking()).toMatchObject({ lat: 42 });
  gps.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.withoutAsking()).toBeNull();
  expect(gps.getCurrentPositionAsync.mock.calls).toMatchObject([
    [{ mayShowUserSettingsDialog: false }],
  ]);
  expect(gps.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('push is asked for once its channels exist, and else left to the settings', async () => {
  const permissions = nativeHalf('ExpoNotificationPermissionsModule');
  const { setNotificationChannelAsync } = nativeHalf('ExpoNotificationChannelManager');
  permissions.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  await phonePush.askPermission();
  expect(setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === 'android' ? ['default', 'panic'] : [],
  );

  const switchedOff = { status: 'denied', granted: true, canAskAgain: true };
  permissions.getPermissionsAsync.mockResolvedValue(switchedOff);
  await phonePush.askPermission();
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

test('the tap that started the app is heard, and so is each until listening stops', () => {
  const tapOn = (id) => ({ notification: pushWith({ id, route: `/alerts/${id}` }) });
  const emitter = nativeHalf('ExpoNotificationsEmitter');
  emitter.getLastNotificationResponse.mockReturnValue(tapOn('first'));
  const listener = jest.fn();
  const stop = phonePush.onTap(listener);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn('second'));
  stop();
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn('third'));
  expect(listener.mock.calls.map(([{ route }]) => route)).toEqual([
    '/alerts/first',
    '/alerts/second',
  ]);
});
