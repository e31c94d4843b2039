import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { addDays } from '@open-house/contract/core/days';
import { dayOf, MINUTE } from '@open-house/contract/core/time';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { DueBadge } from '@/features/closings/due-badge';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { PagedItems } from '@/ui/paged-items';
import { RouteRow } from '@/ui/route-row';
import { useNow } from '@/ui/use-now';

/** Those that are overdue or due within a week. Draws nothing when none is. */
export function NextSteps(): ReactElement | null {
  const today = dayOf(useNow(MINUTE));
  const steps = usePagedRead(contactsApi.nextSteps, { until: addDays(today, 7) });
  if (!steps.data?.pages[0]?.items.length) return null;
  return (
    <Section title="Next steps">
      <PagedItems
        query={steps}
        first={4}
        within={RowGroup}
        renderItem={({ id, name, nextStep, nextStepOn }) => (
          <RouteRow
            title={name}
            detail={nextStep}
            badge={<DueBadge due={nextStepOn} today={today} />}
            route={`/contacts/${id}`}
          />
        )}
      />
    </Section>
  );
}
