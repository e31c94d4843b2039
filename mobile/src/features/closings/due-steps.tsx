import { dayInWords } from '@open-house/contract/core/days';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import type { DueStep } from '@open-house/contract/closings/step';
import { dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { isAgentOrAssistant } from '@/features/agents/agent-status';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { PagedItems } from '@/ui/paged-items';
import { RouteRow } from '@/ui/route-row';
import { DueBadge } from './due-badge';
import { useToday } from './use-today';

function DueStepRow({ step: { title, due, listing, closingId } }: { step: DueStep }): ReactElement {
  return (
    <RouteRow
      title={title}
      detail={dotted(dayInWords(due), listing.address)}
      badge={<DueBadge due={due} today={useToday(listing)} />}
      route={`/closings/${closingId}`}
    />
  );
}

/** What is overdue or due within a week, across an agent's closings. Draws nothing when none is. */
export function DueSteps(): ReactElement | null {
  const hasClosings = isAgentOrAssistant(useUser());
  const query = usePagedRead(closingsApi.dueSteps, hasClosings ? {} : null, { keepOffline: true });
  if (!query.data?.pages[0]?.items.length) return null;
  return (
    <Section
      title="Closing steps"
      action={
        <Button
          kind="quiet"
          compact
          label="All closings"
          onPress={() => router.push('/closings')}
        />
      }
    >
      <PagedItems
        query={query}
        first={4}
        within={RowGroup}
        renderItem={(step) => <DueStepRow step={step} />}
      />
    </Section>
  );
}
