import type { Closing } from '@open-house/contract/closings/closing';
import { actsForSide } from '@open-house/contract/closings/roles';
import { dayInWords } from '@open-house/contract/core/days';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { TimelineStep } from '@/ui/timeline';
import type { StepsProps } from './step-link';
import { StepRow } from './step-row';

interface AcceptanceProps {
  closing: Closing;
  canEdit: boolean;
}

function AcceptanceStep({ closing: { id, acceptedOn }, canEdit }: AcceptanceProps): ReactElement {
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

export function StepsSection({ closing, openStep }: StepsProps): ReactElement {
  const isOpen = closing.status === 'open';
  return (
    <Section
      title="Timeline"
      action={
        isOpen &&
        actsForSide(closing) && (
          <Button
            kind="quiet"
            compact
            icon={Plus}
            label="Add a step"
            onPress={() => openStep('step')}
          />
        )
      }
    >
      {isOpen && (
        <Text size="small" color="muted">
          Tap a step to {closing.mayKeep ? 'change it or ' : ''}attach a file.
        </Text>
      )}
      <Column gap={0}>
        <AcceptanceStep closing={closing} canEdit={isOpen && closing.mayKeep} />
        {closing.milestones.map((step) => (
          <StepRow key={step.id} closing={closing} step={step} onOpen={() => openStep(step)} />
        ))}
      </Column>
    </Section>
  );
}
