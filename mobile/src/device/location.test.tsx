import { nativeError, nativeHalf } from '../../test/native-halves';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const { location } = jest.requireActual('./location');
const { tracking } = jest.requireActual('./tracking');

const gps = nativeHalf('ExpoLocation');
const tasks = nativeHalf('ExpoTaskManager');

const TAKEN_AT = '2037-03-01T18:00:00.000Z';
const positionAt = (latitude) => ({
  coords: { latitude, longitude: -71, accuracy: 9 },
  timestamp: Date.parse(TAKEN_AT),
});

beforeEach(() => {
  gps.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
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

test('a check-in gets a fix, or the reason that there is none', async () => {
  gps.getCurrentPositionAsync.mockResolvedValue(positionAt(42));
  expect(await location.current()).toEqual({
    lat: 42,
    lng: -71,
    accuracyMeters: 9,
    takenAt: TAKEN_AT,
  });
  gps.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await location.current()).toBe('denied');
  // Android's offer to turn location on was cancelled.
  gps.getCurrentPositionAsync.mockRejectedValue(nativeError('ERR_LOCATION_SETTINGS_UNSATISFIED'));
  expect(await location.current()).toBe('unavailable');
});

test('a fix that never comes is given up', async () => {
  jest.useFakeTimers({ doNotFake: [] });
  gps.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = location.current();
  await jest.advanceTimersByTimeAsync(15_000);
  jest.useRealTimers();
  expect(await outcome).toBe('unavailable');
});

test('without the permission there is no last known position', async () => {
  gps.getLastKnownPositionAsync.mockRejectedValue(nativeError('ERR_LOCATION_UNAUTHORIZED'));
  expect(await location.lastKnown()).toBeNull();
});

test('tracking asks for "always" only after a yes, and goes on without it', async () => {
  gps.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await tracking.askPermission()).toBe('denied');
  expect(gps.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  gps.requestBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await tracking.askPermission()).toBe('granted');
  expect(gps.requestBackgroundPermissionsAsync).toHaveBeenCalled();
});

test('a start that the system refuses does not hold up the next', async () => {
  gps.startLocationUpdatesAsync.mockRejectedValueOnce(
    nativeError('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED'),
  );
  expect(await Promise.all([tracking.start(), tracking.start()])).toEqual([
    'unavailable',
    'started',
  ]);
});
