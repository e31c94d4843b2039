import { accountsApi } from '@open-house/contract/accounts/endpoints';

export const afterVisit = ({ suspect }) =>
  suspect.call(accountsApi.rename, { displayName: 'Susan Spect' });

export const ending = ({ suspect }) => suspect.call(accountsApi.deleteAccount);
