import { isInForce } from '@open-house/contract/buyer-agreements/agreement';
import { dateInWords } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { RouteRow } from '@/ui/route-row';
import { useNow } from '@/ui/use-now';
import { useAgreements } from './use-agreements';

export function AgreementRow({ buyerId }: { buyerId?: string }): ReactElement {
  const today = dayOf(useNow());
  const agreements = useAgreements(buyerId).data?.agreements;
  const present = agreements?.find((agreement) => isInForce(agreement, today));
  return (
    <RouteRow
      icon={Signature}
      title="Buyer agreement"
      detail={
        agreements && (present ? `In force until ${dateInWords(present.endsOn)}` : 'None in force')
      }
      route={buyerId ? `/agreements?buyerId=${buyerId}` : '/agreements'}
    />
  );
}
