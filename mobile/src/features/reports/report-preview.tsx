import type { Page } from '@open-house/contract/core/reply';
import type { ReportContent, ReportInput } from '@open-house/contract/reports/report';
import type { Attendee } from '@open-house/contract/visits/attendee';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { PagedQuery } from '@/api/queries';
import { AttendeeCard } from '@/features/visits/attendee-card';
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
  return (
    <PagedItems
      query={visitors}
      first={VISITORS_AT_FIRST}
      renderItem={(visitor) => (
        <AttendeeCard attendee={visitor} timeZone={report.listing.timeZone} />
      )}
      empty={<NoVisitors {...report} />}
    />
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
