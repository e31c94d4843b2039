import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { renderRouter } from 'expo-router/testing-library';
import { saveSession } from '@/api/stored-session';
import { DeviceContext } from '@/device/device';
import { systemClock } from '../../server/src/services';
import { castOf } from '../../server/test/cast';
import { fakeDevice } from './fake-device';

const serverUrl = process.env.TEST_SERVER_URL;
const token = process.env.TEST_ADMIN_TOKEN;

const admin = { token, call: createClient({ serverUrl, token }) };
export const cast = castOf({ url: serverUrl, clock: systemClock, admin });

/** Starts the whole app as this person, or with whatever session the device has. Gives the device. */
export async function renderApp(person, initialUrl = '/', device = fakeDevice()) {
  if (person)
    await saveSession(device, { token: person.token, user: await person.call(accountsApi.me) });
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  jest.useRealTimers();
  return device;
}
