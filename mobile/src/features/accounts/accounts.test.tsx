import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { waitFor } from '@testing-library/react-native';
import { PASSWORD } from '../../../../dev/people';
import { cast, renderApp } from '../../../test/render-app';
import { press, sees, type } from '../../../test/steps';

const everythingIn = (store) => [...store.items.values()].join();

test('the token lives in the keychain alone, and signing out ends it there and on the server', async () => {
  const buyer = await cast.buyer();
  const { secrets, storage, serverUrl } = await renderApp(null, '/buyer/account');
  await press('Sign in');
  await type('Email', buyer.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await sees('Bea Buyer');

  const token = everythingIn(secrets);
  const call = createClient({ serverUrl, token });
  expect((await call(accountsApi.me)).id).toBe(buyer.id);
  expect(everythingIn(storage)).not.toContain(token);

  await press('Sign out');
  await sees('Come on in.');
  await waitFor(() => expect(everythingIn(secrets)).toBe(''));
  await expect(call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  expect(everythingIn(storage)).not.toContain(buyer.email);
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const buyer = await cast.buyer();
  const { secrets, storage } = await renderApp(buyer, '/delete-account');
  await press('Delete my account');
  await press('Delete for good');
  await sees('Come on in.');
  await expect(buyer.call(accountsApi.me)).rejects.toMatchObject({ code: 'signed_out' });
  expect(everythingIn(secrets)).toBe('');
  expect(JSON.stringify([...storage.items])).not.toContain(buyer.id);
});
