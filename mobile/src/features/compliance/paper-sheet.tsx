import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import { paperInput, RECORD_KINDS, type PaperInput } from '@open-house/contract/compliance/record';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { useToday } from '@/features/closings/use-today';
import { CheckboxField, ChoiceField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

const OUTCOMES = { signed_on_paper: RECORD_KINDS.signed_on_paper, declined: RECORD_KINDS.declined };

interface PaperSheetProps {
  item: ItemDetail;
  kind: PaperInput['kind'];
  onClose: () => void;
}

export function PaperSheet({ item, kind, onClose }: PaperSheetProps): ReactElement {
  const record = useWrite(complianceApi.recordPaper);
  const isSignature = kind in OUTCOMES;
  const hasPerson = kind !== 'posted';
  const form = useForm({
    schema: paperInput,
    defaults: {
      kind,
      person: hasPerson ? item.acceptedBuyerName : null,
      isBuyers: item.hasAcceptedOffer && !item.acceptedBuyerName,
      happenedOn: useToday(item.listing),
    },
    onSubmit: (entry) => record({ disclosureId: item.id, ...entry }).then(onClose),
  });
  const person = useWatch({ control: form.control, name: 'person' });
  const isUnknownName = hasPerson && (!person || person !== item.acceptedBuyerName);
  return (
    <Sheet
      title={isSignature ? 'Record a signature' : RECORD_KINDS[kind]}
      onClose={onClose}
      footer={<Submit form={form} label="Add to the record" />}
    >
      {isSignature && (
        <ChoiceField form={form} name="kind" label="What happened" options={OUTCOMES} />
      )}
      {hasPerson && <TextField form={form} name="person" kind="words" label="Name" />}
      {item.hasAcceptedOffer && isUnknownName && (
        <CheckboxField
          form={form}
          name="isBuyers"
          label="This is the accepted buyer"
          hint="Anyone else's paper is kept, but leaves the item outstanding."
        />
      )}
      <DayField form={form} name="happenedOn" label="Date" />
    </Sheet>
  );
}
