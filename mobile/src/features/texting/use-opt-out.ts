import { textingApi } from '@open-house/contract/texting/endpoints';
import { useWrite } from '@/api/writes';
import { useConfirm } from '@/ui/confirm';

const OPT_OUT_IS_FINAL =
  "You can't undo this. Only they can opt in again, when they sign in at an open house or write through your eCard.";

export function useOptOut(): (name: string, phone: string) => Promise<void> {
  const confirm = useConfirm();
  const optOut = useWrite(textingApi.optOut);
  return async (name, phone) => {
    const question = {
      title: `Stop texts to ${name}?`,
      message: OPT_OUT_IS_FINAL,
      action: 'Stop texts',
    };
    if (await confirm(question)) await optOut({ phone });
  };
}
