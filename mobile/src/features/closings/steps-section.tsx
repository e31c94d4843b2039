import type { Closing } from '@open-house/contract/closings/closing';
import type { Milestone } from '@open-house/contract/closings/milestone';
import { dayInWords } from '@open-house/contract/core/days';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { TimelineStep } from '@/ui/timeline';
import { StepRow } from './step-row';
import { StepSheet } from './step-sheet';

interface StepsProps {
  closing: Closing;
  canEdit: boolean;
}

function AcceptanceStep({ closing: { id, acceptedOn }, canEdit }: StepsProps): ReactElement {
  const words = (
    <Column gap={0}>
      <Text bold>Offer accepted</Text>
      <Text size="small" color="muted">
        {dayInWords(acceptedOn)}
      </Text>
    </Column>
  );
  return (
    <TimelineStep icon={Handshake}>
      {canEdit ? (
        <Tappable onPress={() => router.push(`/closings/${id}/move`)}>{words}</Tappable>
      ) : (
        words
      )}
    </TimelineStep>
  );
}

export function StepsSection({ closing, canEdit }: StepsProps): ReactElement {
  const { id, milestones } = closing;
  const [editing, setEditing] = useState<{ step?: Milestone }>();

  return (
    <Section
      title="Timeline"
      action={
        canEdit && (
          <Button
            kind="quiet"
            compact
            icon={Plus}
            label="Add a step"
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {canEdit && (
        <Text size="small" color="muted">
          Tap a step to change its name or date.
        </Text>
      )}
      <Column gap={0}>
        <AcceptanceStep closing={closing} canEdit={canEdit} />
        {milestones.map((step) => (
          <StepRow
            key={step.id}
            closing={closing}
            step={step}
            onEdit={canEdit ? () => setEditing({ step }) : undefined}
          />
        ))}
      </Column>
      {editing && (
        <StepSheet closingId={id} step={editing.step} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}
