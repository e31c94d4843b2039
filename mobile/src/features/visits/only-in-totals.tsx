import { explainOnlyInTotals } from '@open-house/contract/visits/attendee';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { Notice } from '@/ui/notice';

/** Says why an agent who joined late is shown fewer visitors than the figures count. */
export function OnlyInTotals({ count }: { count: number | undefined }): ReactElement | null {
  return count ? <Notice icon={VenetianMask} text={explainOnlyInTotals(count)} /> : null;
}
