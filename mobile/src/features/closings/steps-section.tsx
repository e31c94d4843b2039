import type { Closing } from '@open-house/contract/closings/closing';
import type { Milestone } from '@open-house/contract/closings/milestone';
import { dayInWords } from '@open-house/contract/core/days';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TimelineStep } from '@/ui/timeline';
import { StepRow } from './step-row';
import { StepSheet } from './step-sheet';

export function StepsSection({
  closing,
  canEdit,
}: {
  closing: Closing;
  canEdit: boolean;
}): ReactElement {
  const { id, acceptedOn, milestones } = closing;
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
        <TimelineStep icon={Handshake}>
          <Column gap={0}>
            <Text bold>Offer accepted</Text>
            <Text size="small" color="muted">
              {dayInWords(acceptedOn)}
            </Text>
          </Column>
        </TimelineStep>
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
