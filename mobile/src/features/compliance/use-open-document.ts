import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { useConnection } from '@/api/session';
import { useDevice } from '@/device/device';
import { toast } from '@/ui/toast';

/** Gives a function that shows a disclosure's PDF, and says whether it could. */
export function useOpenDocument(): (documentId: string) => Promise<boolean> {
  const { call } = useConnection();
  const { sharing } = useDevice();
  return async (documentId) => {
    const file = await call(complianceApi.download, { documentId });
    const isOpen = (await sharing.openFile(file, 'application/pdf')) === 'offered';
    if (!isOpen) toast.error("This device can't open that PDF.");
    return isOpen;
  };
}
