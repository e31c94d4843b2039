import {
  abuseReport,
  REPORT_REASONS,
  type AbuseReport,
} from '@open-house/contract/moderation/abuse-report';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export interface Reportable {
  /** Such as "listing". */
  noun: string;
  send: (report: AbuseReport) => Promise<unknown>;
}

export function ReportSheet({
  noun,
  send,
  onClose,
}: Reportable & { onClose: () => void }): ReactElement {
  const form = useForm({
    schema: abuseReport,
    async onSubmit(report) {
      await send(report);
      onClose();
      toast.success('Thank you. An admin will look at it.');
    },
  });
  return (
    <Sheet
      title={`Report this ${noun}`}
      onClose={onClose}
      footer={<Submit form={form} label="Send to the admins" />}
    >
      <Text color="muted">{`An admin reads the ${noun}, and can hide it. Nobody is told who reported it.`}</Text>
      <ChoiceField form={form} name="reason" label="What is wrong?" options={REPORT_REASONS} />
      <TextField form={form} name="note" kind="paragraph" label="Anything to add? (optional)" />
    </Sheet>
  );
}
