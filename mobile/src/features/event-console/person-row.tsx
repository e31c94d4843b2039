import { formatTime } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import type { RankedAttendee } from '@open-house/contract/event-console/endpoints';
import { describeParty } from '@open-house/contract/visits/party';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { describeSignals, ReadinessBadge } from './readiness';
import { StarButton } from './star-button';

interface PersonRowProps {
  person: RankedAttendee;
  timeZone: string;
  onOpen: () => void;
}

export function PersonRow({ person, timeZone, onOpen }: PersonRowProps): ReactElement {
  const { label, anonymous, checkedInAt, represented, signals, note } = person;
  const hasAgent = represented && person.kind === 'buyer';
  return (
    <Card flush role="article" aria-label={label}>
      <Row gap={0} style={{ paddingRight: space(1) }}>
        <Tappable
          aria-expanded={false}
          onPress={onOpen}
          style={{ flex: 1, padding: space(3), paddingRight: 0 }}
        >
          <Row>
            <Avatar
              name={label}
              size={space(10)}
              icon={anonymous ? VenetianMask : undefined}
              tone={anonymous ? 'neutral' : 'positive'}
            />
            <Column gap={0} grow>
              <Row wrap gap={2} style={{ rowGap: 0 }}>
                <Text bold>{label}</Text>
                <ReadinessBadge signals={signals} />
              </Row>
              <Text size="small" color="muted">
                {dotted(
                  describeSignals(signals),
                  ...describeParty(person),
                  hasAgent && 'Has an agent',
                ) || `Signed in at ${formatTime(checkedInAt, timeZone)}`}
              </Text>
              {note && (
                <Row gap={1}>
                  <Icon of={NotebookPen} size={14} color="muted" />
                  <Text size="small" color="muted" grow numberOfLines={1}>
                    {note}
                  </Text>
                </Row>
              )}
            </Column>
          </Row>
        </Tappable>
        <StarButton person={person} />
      </Row>
    </Card>
  );
}
