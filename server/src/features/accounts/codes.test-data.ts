// Through the API alone, so that server, native and browser tests can share it.
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';

export const codeIn = ({ notice }) => /\d{6}/.exec(notice)[0];

export async function proveEmail({ call }) {
  await call(accountsApi.proveEmail, { code: codeIn(await call(accountsApi.sendEmailProof)) });
}

export async function provePhone({ call }, phone) {
  const code = codeIn(await call(accountsApi.sendPhoneProof, { phone }));
  await call(accountsApi.provePhone, { phone, code });
}

/** Gives the same account, as whoever reads its mail is then signed in to it. */
export async function resetPassword({ url: serverUrl }, person, password = 'a better password') {
  const { email } = person;
  const call = createClient({ serverUrl });
  const code = codeIn(await call(accountsApi.sendResetCode, { email }));
  const { token } = await call(accountsApi.resetPassword, { email, code, password });
  return { ...person, token, call: createClient({ serverUrl, token }) };
}
