import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/layout';
import { PersonHeading } from '@/ui/person-heading';

export function AgentCard({
  children,
  ...agent
}: ComponentProps<typeof PersonHeading> & { children: ReactNode }): ReactElement {
  return (
    <Card role="group" aria-label={agent.name}>
      <PersonHeading {...agent} />
      <Divider />
      {children}
    </Card>
  );
}
