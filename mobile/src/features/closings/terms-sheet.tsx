import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { formatMoney } from '@open-house/contract/core/money';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

export function TermsSheet({
  closing,
  onClose,
}: {
  closing: Closing;
  onClose: () => void;
}): ReactElement {
  const { id: closingId, price, buyerOnOffer, isListedHere, listing } = closing;
  const save = useWrite(closingsApi.saveTerms);
  const form = useForm({
    schema: closingsApi.saveTerms.input,
    defaults: {
      price: price && formatMoney(price),
      buyerName: buyerOnOffer,
      address: listing.address,
      city: listing.city,
    },
    onSubmit: (terms) => save({ closingId, ...terms }).then(onClose),
  });
  return (
    <Sheet title="The offer" onClose={onClose} footer={<Submit form={form} label="Save" />}>
      <TextField
        form={form}
        name="price"
        kind="money"
        label="Accepted price"
        placeholder="$"
        next="buyerName"
      />
      <TextField form={form} name="buyerName" kind="words" label="Buyer's name (optional)" />
      {!isListedHere && (
        <>
          <TextField form={form} name="address" kind="words" label="Street address" next="city" />
          <TextField form={form} name="city" kind="words" label="City" next="submit" />
        </>
      )}
    </Sheet>
  );
}
