import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient, type Call } from '@open-house/contract/core/client';
import type { Input } from '@open-house/contract/core/endpoint';

export const PASSWORD = 'open-house-demo';

/** Someone signed in, who acts through the API as the app does. */
export interface Person {
  id: string;
  displayName: string;
  email: string;
  token: string;
  call: Call;
}

export async function register(
  serverUrl: string,
  account: Omit<Input<typeof accountsApi.register>, 'password'>,
): Promise<Person> {
  const { token, user } = await createClient({ serverUrl })(accountsApi.register, {
    ...account,
    password: PASSWORD,
  });
  return { ...account, id: user.id, token, call: createClient({ serverUrl, token }) };
}
