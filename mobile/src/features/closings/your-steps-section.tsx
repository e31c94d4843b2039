import { yourSteps } from '@open-house/contract/closings/closing';
import type { ReactElement } from 'react';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { StepLink, type StepsProps } from './step-link';

const MOST_SHOWN = 3;

export function YourStepsSection(props: StepsProps): ReactElement | null {
  const steps = yourSteps(props.closing).slice(0, MOST_SHOWN);
  if (steps.length === 0)
    return props.closing.mayKeep ? null : (
      <Notice tone="positive" text="No step is waiting on you." />
    );
  return (
    <Section title="Yours next">
      <RowGroup>
        {steps.map((step) => (
          <StepLink key={step.id} {...props} step={step} />
        ))}
      </RowGroup>
    </Section>
  );
}
