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

export function AlertReach({ visitors, agreedToTexts }: AlertPreview): ReactElement {
  const lately = `visited in the last ${OFFER_ALERT_REACH / DAY} days`;
  return (
    <Card role="group" aria-label="Recipients">
      <Column gap={0}>
        <Text size="display">{visitors > 0 ? countOf(visitors, 'visitor') : 'Nobody'}</Text>
        <Text color="muted">
          {visitors > 0
            ? `${lately}. Visitors and agents who use the app get this alert once each, as do guests who confirmed an email. It also shows on every guest's page.`
            : `${lately}.`}{' '}
          Agents who showed the home get it too.
        </Text>
      </Column>
      {agreedToTexts > 0 && (
        <IconLine
          icon={MessageSquare}
          text={`${agreedToTexts} agreed to texts. Afterward, you can text any whom the app did not tell.`}
        />
      )}
    </Card>
  );
}
