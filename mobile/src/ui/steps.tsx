import type { ReactElement } from 'react';
import { Card } from './card';
import type { IconType } from './icon';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './theme';
import { TimelineStep } from './timeline';

export interface Step {
  icon: IconType;
  title: string;
  detail: string;
  tone?: Tone;
}

/** A short, fixed account of what happens in what order. */
export function Steps({ steps }: { steps: readonly Step[] }): ReactElement {
  return (
    <Card style={{ gap: 0, paddingBottom: 0 }}>
      {steps.map(({ title, detail, ...look }, index) => (
        <TimelineStep key={title} {...look} isLast={index === steps.length - 1}>
          <Column gap={0}>
            <Text bold>{title}</Text>
            <Text size="small" color="muted">
              {detail}
            </Text>
          </Column>
        </TimelineStep>
      ))}
    </Card>
  );
}
