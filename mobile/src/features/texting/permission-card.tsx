import { formatDate, formatTime } from '@open-house/contract/core/time';
import {
  RECORDED_CONSENT_WORDING,
  TEXT_BLOCKS,
  type TextPermission,
} from '@open-house/contract/texting/consent';
import { textingApi } from '@open-house/contract/texting/endpoints';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { Text } from '@/ui/text';
import { LateHourWarning } from './late-hour-warning';
import { useOptOut } from './use-opt-out';

interface PermissionCardProps extends TextPermission {
  contactId: string;
  name: string;
  phone: string;
}

function explain({ block, consent, optedOutAt }: TextPermission): string {
  if (optedOutAt) return `Since ${formatDate(optedOutAt)}. Only they can opt in again.`;
  if (block === 'represented') return 'They have taken an agent since their visit.';
  if (!consent) return 'They can agree when they sign in at an open house, or on your eCard.';
  const { byAgent, givenAt, wording } = consent;
  return `${byAgent ? 'You recorded' : 'They ticked'} on ${formatDate(givenAt)} at ${formatTime(givenAt)}: “${wording}”`;
}

export function PermissionCard({
  contactId,
  name,
  phone,
  ...permission
}: PermissionCardProps): ReactElement {
  const { block } = permission;
  const { composer } = useDevice();
  const confirm = useConfirm();
  const optOut = useOptOut();
  const recordConsent = useWrite(textingApi.recordConsent);
  const action = { kind: 'secondary', compact: true, grow: true } as const;

  async function askThenRecord(): Promise<void> {
    const question = {
      title: `Did ${name} agree to texts?`,
      message: `This is kept with the time: “${RECORDED_CONSENT_WORDING}”`,
      action: 'They agreed',
    };
    if (await confirm(question)) await recordConsent({ contactId });
  }

  return (
    <Card>
      {block ? (
        <Badge tone="warning" icon={MessageSquareOff} label={TEXT_BLOCKS[block]} />
      ) : (
        <Badge tone="positive" icon={CircleCheck} label="Agreed to texts" />
      )}
      <Text size="small" color="muted">
        {explain(permission)}
      </Text>
      {!block && <LateHourWarning />}
      {block !== 'opted_out' && (
        <Row wrap gap={2}>
          {!block && (
            <Button
              {...action}
              label="Write a text"
              onPress={() => leaveFor(composer.open([phone], ''))}
            />
          )}
          {block === 'no_consent' && (
            <Button {...action} label="Record consent" onPress={askThenRecord} />
          )}
          <Button {...action} label="Record opt-out" onPress={() => optOut(name, phone)} />
        </Row>
      )}
    </Card>
  );
}
