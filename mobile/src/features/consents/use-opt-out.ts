import { consentsApi } from '@open-house/contract/consents/endpoints';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { useWrite } from '@/api/writes';
import { useConfirm } from '@/ui/confirm';

const OPT_OUT_IS_FINAL = "You can't undo this. Only they can, with a code that we send them.";

export function useOptOut(
  messages: 'texts' | 'emails' = 'texts',
): (name: string, address: string) => Promise<void> {
  const confirm = useConfirm();
  const stopTexts = useWrite(textingApi.optOut);
  const stopEmails = useWrite(consentsApi.optOutOfEmail);
  return async (name, address) => {
    const action = `Stop ${messages}`;
    if (await confirm({ title: `${action} to ${name}?`, message: OPT_OUT_IS_FINAL, action }))
      await (messages === 'texts' ? stopTexts({ phone: address }) : stopEmails({ email: address }));
  };
}
