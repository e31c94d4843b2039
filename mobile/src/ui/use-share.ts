import { useDevice } from '@/device/device';
import { toast } from './toast';

/** Gives a function that opens the share sheet, or copies the text and says so. */
export function useShare(): (text: string) => Promise<void> {
  const { sharing } = useDevice();
  return async (text) => {
    const outcome = await sharing.shareText(text);
    if (outcome === 'copied') toast.success('Copied. Paste it anywhere.');
    if (outcome === 'unavailable') toast.error("This device can't share that.");
  };
}
