import type { Page } from '@open-house/contract/core/reply';
import type { ReportContent, ReportInput } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { PagedQuery } from '@/api/queries';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { Button } from '@/ui/button';
import type { Form } from '@/ui/form/use-form';
import { PagedItems } from '@/ui/paged-items';
import { AgentNote } from './agent-note';
import { NoVisitors, ReportBody } from './report-body';

// A whole page of cards takes longer to draw than the rest of the screen.
const VISITORS_AT_FIRST = 3;

interface ReportPreviewProps {
  form: Form<ReportInput>;
  report: ReportContent;
  visitors: PagedQuery<Page<Attendee>>;
}

/** By itself, so that typing redraws nothing else. */
function TypedNote({ form, report }: ReportPreviewProps): ReactElement {
  const note = useWatch({ control: form.control, name: 'note' });
  return <AgentNote agent={report.agent} note={note?.trim() ?? ''} />;
}

function Visitors({ report, visitors }: ReportPreviewProps): ReactElement {
  const [wantsMore, setWantsMore] = useState(false);
  const newest = visitors.data?.pages[0]?.items ?? [];
  const cardOf = (visitor: Attendee): ReactElement => (
    <AttendeeCard key={visitor.id} attendee={visitor} timeZone={report.listing.timeZone} />
  );
  if (wantsMore || newest.length <= VISITORS_AT_FIRST)
    return <PagedItems query={visitors} renderItem={cardOf} empty={<NoVisitors {...report} />} />;
  return (
    <>
      {newest.slice(0, VISITORS_AT_FIRST).map(cardOf)}
      <Button kind="quiet" compact label="Show more" onPress={() => setWantsMore(true)} />
    </>
  );
}

export function ReportPreview(preview: ReportPreviewProps): ReactElement {
  return (
    <>
      <TypedNote {...preview} />
      <ReportBody report={preview.report} />
      <Visitors {...preview} />
    </>
  );
}
