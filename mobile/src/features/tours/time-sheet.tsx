import type { Instant } from '@open-house/contract/core/time';
import { toursApi } from '@open-house/contract/tours/endpoints';
import type { ReactElement } from 'react';
import { DateTimeField } from '@/ui/form/date-field';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

interface TimeSheetProps {
  title: string;
  hint?: string;
  start: Instant;
  timeZone: string;
  onSave: (start: Instant) => Promise<void>;
  onClose: () => void;
}

export function TimeSheet({
  title,
  hint,
  start,
  timeZone,
  onSave,
  onClose,
}: TimeSheetProps): ReactElement {
  const form = useForm({
    schema: toursApi.move.input,
    defaults: { start },
    onSubmit: (chosen) => onSave(chosen.start).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose} footer={<Submit form={form} label="Save time" />}>
      <DateTimeField form={form} name="start" label="Starts" hint={hint} timeZone={timeZone} />
    </Sheet>
  );
}
