import { links } from '@open-house/contract/core/links';
import { useDevice } from '@/device/device';
import { toast } from '@/ui/toast';

export const LEGAL_PAGES = { privacy: 'Privacy policy', terms: 'Terms', support: 'Support' };
export type LegalPage = keyof typeof LEGAL_PAGES;

export function useOpenLegalPage(): (page: LegalPage) => Promise<void> {
  const { otherApps, serverUrl } = useDevice();
  return async (page) => {
    const url = serverUrl + links[page]();
    if ((await otherApps.browse(url)) === 'unavailable') toast.info(`Open ${url} in a browser.`);
  };
}
