import { DAY } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import {
  OFFER_ALERT_REACH,
  type AlertPreview,
} from '@open-house/contract/offer-alerts/offer-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

export function AlertReach({ buyers, guests }: AlertPreview): ReactElement {
  const lately = `visited in the last ${OFFER_ALERT_REACH / DAY} days`;
  return (
    <Card role="group" aria-label="Recipients">
      <Column gap={0}>
        <Text size="display">{buyers > 0 ? countOf(buyers, 'buyer') : 'No buyers'}</Text>
        <Text color="muted">
          {buyers > 0
            ? `${lately}. They and their agents get this alert, once each.`
            : `with an account ${lately}.`}
        </Text>
      </Column>
      {guests > 0 && (
        <IconLine
          icon={MessageSquare}
          text={`${countOf(guests, 'guest')} came with no account. Afterward, you can text any who agreed to texts.`}
        />
      )}
    </Card>
  );
}
