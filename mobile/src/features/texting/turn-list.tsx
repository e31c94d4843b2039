import { formatPhone } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import { TEXT_BLOCKS } from '@open-house/contract/texting/consent';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { TURN_STATES, type TextRun } from '@open-house/contract/texting/run';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useOptOut } from '@/features/consents/use-opt-out';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function TurnList({ run, currentId }: { run: TextRun; currentId?: string }): ReactElement {
  const mark = useWrite(textingApi.mark);
  const optOut = useOptOut();
  return (
    <Card>
      <Text bold heading={2}>
        Everyone
      </Text>
      <FirstFew items={run.turns} count={20} noun="name">
        {({ id, name, phone, state, block }) => (
          <Row role="group" aria-label={name} gap={0}>
            <Column gap={0} grow>
              <Text bold={id === currentId}>{name}</Text>
              <Text size="small" color="muted">
                {block
                  ? TEXT_BLOCKS[block]
                  : dotted(
                      id === currentId ? 'Up now' : TURN_STATES[state],
                      phone && formatPhone(phone),
                    )}
              </Text>
            </Column>
            {!block && state !== 'waiting' && (
              <IconButton
                label={`Go back to ${name}`}
                icon={RotateCcw}
                color="action"
                onPress={() => mark({ runId: run.id, recipientId: id, state: 'waiting' })}
              />
            )}
            {!block && phone && (
              <IconButton
                label={`Record opt-out for ${name}`}
                icon={MessageSquareOff}
                color="muted"
                onPress={() => optOut(name, phone)}
              />
            )}
          </Row>
        )}
      </FirstFew>
    </Card>
  );
}
