import { isIos, nativeError, nativeHalf } from '../../test/native-halves';

const { sendSMSAsync } = nativeHalf('ExpoSMS', { sendSMSAsync: jest.fn() });

const { composer } = jest.requireActual('./composer');

const PHONES = ['+16175550100', '+16175550101'];
const BODY = 'Bed & bath, unit #4\nhttps://homes.example/sos/abc';

/** Android learns only that the person is back in the app. */
const leaveComposer = (result) =>
  sendSMSAsync.mockResolvedValue({ result: isIos ? result : 'unknown' });

test('one composer opens, with every number and the text as written', async () => {
  leaveComposer('sent');
  expect(await composer.open(PHONES, BODY)).toBe('opened');
  expect(sendSMSAsync.mock.calls).toEqual([[PHONES, BODY, {}]]);
});

test('a cancelled text is known to be so only on iOS', async () => {
  leaveComposer('cancelled');
  expect(await composer.open(PHONES, BODY)).toBe(isIos ? 'cancelled' : 'opened');
});

test('a device that cannot text says so', async () => {
  sendSMSAsync.mockRejectedValue(
    nativeError(isIos ? 'ERR_SMS_UNAVAILABLE' : 'ERR_MISSING_SMS_APP'),
  );
  expect(await composer.open(PHONES, BODY)).toBe('unavailable');
});
