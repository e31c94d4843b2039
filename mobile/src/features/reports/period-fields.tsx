import { DAY, dayOf, later } from '@open-house/contract/core/time';
import type { Period, ReportInput } from '@open-house/contract/reports/report';
import { useState, type ReactElement } from 'react';
import { Choices } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { FieldFrame } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';

const RANGES = {
  whole: 'Since listed',
  week: 'Last 7 days',
  month: 'Last 30 days',
  custom: 'Choose dates',
};
type Range = keyof typeof RANGES;

interface PeriodFieldsProps {
  form: Form<ReportInput>;
  /** The days that the preview covers now, which chosen dates start from. */
  shown: Period;
  timeZone: string;
}

function lastDays(count: number, timeZone: string): Period {
  const to = dayOf(new Date().toISOString(), timeZone);
  return { from: later(to, (1 - count) * DAY).slice(0, 10), to };
}

export function PeriodFields({ form, shown, timeZone }: PeriodFieldsProps): ReactElement {
  const [range, setRange] = useState<Range>('whole');

  function choose(chosen: Range): void {
    const periods = {
      whole: { from: null, to: null },
      week: lastDays(7, timeZone),
      month: lastDays(30, timeZone),
      custom: shown,
    };
    setRange(chosen);
    form.setValue('from', periods[chosen].from);
    form.setValue('to', periods[chosen].to);
  }

  return (
    <>
      <FieldFrame label="Date range">
        <Choices label="Date range" options={RANGES} value={range} onChange={choose} />
      </FieldFrame>
      {range === 'custom' && (
        <>
          <DayField form={form} name="from" label="First day" />
          <DayField form={form} name="to" label="Last day" />
        </>
      )}
    </>
  );
}
