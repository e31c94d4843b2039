import type { ReactElement } from 'react';
import { refresh } from '@/api/query-cache';
import { useConnection, useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Screen } from '@/ui/screen';
import { Calendar } from './calendar';

export function CalendarScreen({ title }: { title: string }): ReactElement {
  const { queryClient } = useConnection();
  const screen = (
    <Screen wide title={title} onRefresh={() => refresh(queryClient)}>
      <Calendar />
    </Screen>
  );
  if (useUser().role !== 'agent') return screen;
  return (
    <VerifiedOnly title={title} orAssistant>
      {screen}
    </VerifiedOnly>
  );
}
