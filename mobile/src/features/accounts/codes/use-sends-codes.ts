import type { CodeChannel } from '@open-house/contract/accounts/credentials';
import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { useRead } from '@/api/queries';

/** Whether this server can send a code that way. Undefined until it has said. */
export function useSendsCodes(channel: CodeChannel): boolean | undefined {
  return useRead(accountsApi.options, {}).data?.codeChannels.includes(channel);
}
