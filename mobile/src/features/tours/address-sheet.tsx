import type { Input } from '@open-house/contract/core/endpoint';
import { streetAddress, type toursApi } from '@open-house/contract/tours/endpoints';
import type { Tour } from '@open-house/contract/tours/tour';
import type { ReactElement } from 'react';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

interface AddressSheetProps {
  title: string;
  tour: Tour;
  onSave: (address: Input<typeof toursApi.addAddress>) => Promise<void>;
  onClose: () => void;
}

export function AddressSheet({ title, tour, onSave, onClose }: AddressSheetProps): ReactElement {
  const form = useForm({
    schema: streetAddress,
    defaults: { state: tour.stops[0]?.home.state },
    onSubmit: (address) => onSave(address).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose} footer={<Submit form={form} label="Use this address" />}>
      <TextField
        form={form}
        name="address"
        kind="words"
        label="Street address"
        next="city"
        autoFocus
      />
      <TextField form={form} name="city" kind="words" label="City or town" next="state" />
      <TextField form={form} name="state" kind="code" label="State" next="zip" />
      <TextField form={form} name="zip" kind="zip" label="ZIP (optional)" next="submit" />
    </Sheet>
  );
}
