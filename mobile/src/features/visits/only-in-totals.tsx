import { explainOnlyInTotals } from '@open-house/contract/visits/attendee';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { Notice } from '@/ui/notice';

/** Says why someone who came to a home late is shown fewer visitors than the figures count. */
export function OnlyInTotals({ count }: { count: number | undefined }): ReactElement | null {
  const who = useUser().role === 'agent' ? 'you' : 'the agent who invited you';
  return count ? <Notice icon={VenetianMask} text={explainOnlyInTotals(count, who)} /> : null;
}
