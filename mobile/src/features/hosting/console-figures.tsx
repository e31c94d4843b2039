import { countOf } from '@open-house/contract/core/words';
import { formatAverage, formatCount, formatPercent } from '@open-house/contract/reports/describe';
import type { Summary } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { Stat, Stats } from '@/ui/stat';

interface ConsoleFiguresProps {
  /** Absent while loading, and with no signal. */
  figures: Summary | undefined;
  rsvpCount: number;
}

export function ConsoleFigures({ figures, rsvpCount }: ConsoleFiguresProps): ReactElement {
  return (
    <Stats>
      <Stat
        label={figures?.visits === 1 ? 'Visitor' : 'Visitors'}
        value={formatCount(figures?.visits ?? null)}
        detail={countOf(rsvpCount, 'RSVP')}
      />
      <Stat
        label="Overall"
        value={formatAverage(figures?.averageOverall ?? null)}
        detail={figures && countOf(figures.feedbackCount, 'rating')}
      />
      <Stat
        label="Preapproved"
        value={formatPercent(figures?.preapprovedPercent)}
        detail={figures && countOf(figures.preapprovalAnswers, 'answer')}
      />
    </Stats>
  );
}
