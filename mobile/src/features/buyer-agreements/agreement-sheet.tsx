import {
  AGREEMENT_KINDS,
  PAY_BASES,
  type BuyerAgreement,
} from '@open-house/contract/buyer-agreements/agreement';
import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import { dayOf } from '@open-house/contract/core/time';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { ChoiceField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { useNow } from '@/ui/use-now';

const PAY_LABELS = { percent: 'Percent', flat: 'Fee in dollars', hourly: 'Dollars an hour' };

interface AgreementSheetProps {
  /** A whole one to correct, or only whom a new one is with. */
  agreement: Partial<BuyerAgreement> & { buyerId: string };
  onClose: () => void;
}

export function AgreementSheet({ agreement, onClose }: AgreementSheetProps): ReactElement {
  const today = dayOf(useNow());
  const { id, buyerId, kind, startsOn = today, endsOn, payBasis = 'percent', pay } = agreement;
  const device = useDevice();
  const [agreementId] = useState(() => id ?? device.newId());
  const save = useWrite(buyerAgreementsApi.save);
  const form = useForm({
    schema: buyerAgreementsApi.save.input,
    defaults: { kind, startsOn, endsOn, payBasis, pay },
    onSubmit: (terms) => save({ ...terms, buyerId, agreementId }).then(onClose),
  });
  const basis = useWatch({ control: form.control, name: 'payBasis' });
  return (
    <Sheet
      title={id ? 'Correct the record' : 'Record an agreement'}
      onClose={onClose}
      footer={<Submit form={form} label="Save" />}
    >
      <ChoiceField form={form} name="kind" label="Kind" options={AGREEMENT_KINDS} />
      <DayField form={form} name="startsOn" label="First day" />
      <DayField form={form} name="endsOn" label="Last day" />
      <ChoiceField form={form} name="payBasis" label="Your pay" options={PAY_BASES} />
      <TextField
        form={form}
        name="pay"
        kind="decimal"
        label={PAY_LABELS[basis]}
        hint="As the signed form states it. Your client sees all of this."
        next="submit"
      />
    </Sheet>
  );
}
