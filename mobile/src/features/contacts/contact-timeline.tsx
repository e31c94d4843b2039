import { contactsApi } from '@open-house/contract/contacts/endpoints';
import type { TimelineEntry } from '@open-house/contract/contacts/timeline';
import { formatMoment } from '@open-house/contract/core/time';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import type { Route } from '@/shell/route';
import { Button } from '@/ui/button';
import { FirstFew } from '@/ui/first-few';
import type { IconType } from '@/ui/icon';
import { Column, Section } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { TimelineStep } from '@/ui/timeline';

const ICONS: Record<TimelineEntry['kind'], IconType> = {
  visit: DoorOpen,
  feedback: Star,
  message: MessageSquare,
  email: Mail,
  note: NotebookPen,
  step: Check,
};

function Entry({
  kind,
  at,
  title,
  lines,
  route,
  isLast,
}: TimelineEntry & { isLast: boolean }): ReactElement {
  return (
    <TimelineStep icon={ICONS[kind]} isLast={isLast}>
      <Column gap={1}>
        <Column gap={0}>
          <Text bold>{title}</Text>
          <Text size="caption" color="muted">
            {formatMoment(at)}
          </Text>
        </Column>
        {lines.map((line, index) => (
          <Text key={index} size="small" selectable>
            {line}
          </Text>
        ))}
        {route && (
          <Button
            kind="secondary"
            compact
            label="Open"
            onPress={() => router.push(route as Route)}
          />
        )}
      </Column>
    </TimelineStep>
  );
}

export function ContactTimeline({ contactId }: { contactId: string }): ReactElement {
  const timeline = useRead(contactsApi.timeline, { contactId });
  return (
    <Section title="Timeline">
      <Loaded query={timeline}>
        {({ entries }) => (
          <Column gap={0}>
            {entries.length === 0 && (
              <Text color="muted">Their visits, feedback and messages will show here.</Text>
            )}
            <FirstFew items={entries} count={10} noun="item">
              {(entry) => <Entry {...entry} isLast={entry === entries.at(-1)} />}
            </FirstFew>
          </Column>
        )}
      </Loaded>
    </Section>
  );
}
