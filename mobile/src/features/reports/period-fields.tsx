import { addDays } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import { valuesOf } from '@open-house/contract/core/words';
import type { Period, ReportInput } from '@open-house/contract/reports/report';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Choices } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { FieldFrame } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';
import { useNow } from '@/ui/use-now';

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
  shown: Period | undefined;
  timeZone: string;
}

const daysUpTo = (to: string, count: number): Period => ({ from: addDays(to, 1 - count), to });

export function PeriodFields({ form, shown, timeZone }: PeriodFieldsProps): ReactElement {
  const [isChoosingDates, setChoosingDates] = useState(false);
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const today = dayOf(useNow(), timeZone);
  const presets = {
    whole: { from: null, to: null },
    week: daysUpTo(today, 7),
    month: daysUpTo(today, 30),
  };
  const preset = valuesOf(presets).find(
    (one) => presets[one].from === from && presets[one].to === to,
  );
  const range: Range = preset && !isChoosingDates ? preset : 'custom';

  function choose(chosen: Range): void {
    const period = chosen === 'custom' ? (shown ?? presets.month) : presets[chosen];
    setChoosingDates(chosen === 'custom');
    form.setValue('from', period.from);
    form.setValue('to', period.to);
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
