/** `isRunning` outlives the app, as the system's task does. `deliver` plays the system's part. */
export function fakeTracking() {
  const tracking = {
    isSupported: true,
    isRunning: false,
    deliver: undefined,
    onFix: (listener) => void (tracking.deliver = listener),
    isPermitted: jest.fn(async () => false),
    askPermission: jest.fn(async () => 'granted'),
    start: jest.fn(async () => {
      tracking.isRunning = true;
      return 'started';
    }),
    stop: jest.fn(async () => void (tracking.isRunning = false)),
  };
  return tracking;
}
