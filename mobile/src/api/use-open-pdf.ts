import type { Args, Endpoint, FileContent } from '@open-house/contract/core/endpoint';
import { useDevice } from '@/device/device';
import { toast } from '@/ui/toast';
import { callWith } from './read-options';
import { useConnection } from './session';

/** Gives a function that shows a PDF, and says whether it could. */
export function useOpenPdf<E extends Endpoint & { download: 'application/pdf' }>(
  endpoint: E,
): (args: Args<E>) => Promise<boolean> {
  const { call } = useConnection();
  const { sharing } = useDevice();
  return async (args) => {
    const file = (await callWith(call, endpoint, args)) as FileContent;
    const isOpen = (await sharing.openFile(file, endpoint.download)) === 'offered';
    if (!isOpen) toast.error("This device can't open that PDF.");
    return isOpen;
  };
}
