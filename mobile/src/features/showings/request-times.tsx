import { timesOf, type RequestTiming } from '@open-house/contract/showings/showing-request';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';

export function RequestTimes(request: RequestTiming): ReactElement {
  return (
    <Column gap={1} style={{ maxWidth: '100%' }}>
      {timesOf(request).map((time) => (
        <IconLine key={time} icon={Clock} color="text" text={time} />
      ))}
    </Column>
  );
}
