import { formatMoney } from '@open-house/contract/core/money';
import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import { searchFilters, type SearchFilters } from '@open-house/contract/search/filters';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

export const NO_FILTERS = {
  minPrice: null,
  maxPrice: null,
  minBeds: null,
  minBaths: null,
  type: null,
};

const atLeast = (counts: number[]): [number, string][] =>
  counts.map((count) => [count, `${count}+`]);

interface FilterSheetProps {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { minPrice, maxPrice, minBeds, minBaths, type } = filters;
  const form = useForm({
    schema: searchFilters,
    defaults: {
      minPrice: minPrice && formatMoney(minPrice),
      maxPrice: maxPrice && formatMoney(maxPrice),
      minBeds,
      minBaths,
      type,
    },
    onSubmit: onApply,
  });
  const choice = { form, optional: true };
  const price = { form, kind: 'whole', onSubmitEditing: () => void form.submit() } as const;
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Submit form={form} label="Show homes" />
          <Button kind="quiet" compact label="Clear filters" onPress={() => onApply(NO_FILTERS)} />
        </>
      }
    >
      <Row align="flex-start">
        <Column grow>
          <TextField {...price} name="minPrice" label="Minimum price" placeholder="No minimum" />
        </Column>
        <Column grow>
          <TextField {...price} name="maxPrice" label="Maximum price" placeholder="No maximum" />
        </Column>
      </Row>
      <ChoiceField {...choice} name="minBeds" label="Beds" options={atLeast([1, 2, 3, 4, 5])} />
      <ChoiceField {...choice} name="minBaths" label="Baths" options={atLeast([1, 1.5, 2, 3, 4])} />
      <ChoiceField {...choice} name="type" label="Property type" options={PROPERTY_TYPES} />
    </Sheet>
  );
}
