import { DAY } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import {
  OFFER_ALERT_REACH,
  type AlertPreview,
} from '@open-house/contract/offer-alerts/offer-alert';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

export function AlertReach({ visitors, agreedToTexts }: AlertPreview): ReactElement {
  return (
    <Card role="group" aria-label="Recipients">
      <Column gap={0}>
        <Text size="display">{visitors > 0 ? countOf(visitors, 'visitor') : 'Nobody'}</Text>
        <Text color="muted">{`visited in the last ${OFFER_ALERT_REACH / DAY} days`}</Text>
      </Column>
      {visitors > 0 && (
        <IconLine
          icon={Bell}
          text="They and their agents get it once in the app. Guests get it on their page, and at a confirmed email."
        />
      )}
      <IconLine icon={KeyRound} text="Agents who showed the home are told." />
      {agreedToTexts > 0 && (
        <IconLine
          icon={MessageSquare}
          text={`${agreedToTexts} agreed to texts. Afterward, you can text any whom the app did not tell.`}
        />
      )}
    </Card>
  );
}
