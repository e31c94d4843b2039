import { waitFor } from '@testing-library/react-native';
import { watchUncaughtErrors } from './uncaught-errors';

const usual = jest.fn();
const record = jest.fn(async () => {});
const error = new Error('Nobody caught this');

let stopWatching;
beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(usual);
  stopWatching = watchUncaughtErrors(record);
});
afterEach(() => stopWatching());

test('a fatal error is stored before it ends the app', async () => {
  ErrorUtils.reportFatalError(error);
  expect(record).toHaveBeenCalledWith(error);
  expect(usual).not.toHaveBeenCalled();
  await waitFor(() => expect(usual).toHaveBeenCalledWith(error, true));
});

test('a rejection that nobody handles is recorded, and does not end the app', async () => {
  const [{ allRejections, onUnhandled }] =
    HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  // Otherwise Hermes tells only of type, range and reference errors.
  expect(allRejections).toBe(true);
  onUnhandled(0, error);
  await waitFor(() => expect(usual).toHaveBeenCalledWith(error, false));
  stopWatching();
  onUnhandled(1, error);
  expect(record.mock.calls).toEqual([[error]]);
});
