import { formatMoney } from '@open-house/contract/core/money';
import { valuesOf } from '@open-house/contract/core/words';
import { searchFilters, type SearchFilters } from '@open-house/contract/search/filters';
import type { ReactElement } from 'react';
import { SideBySide } from '@/features/listings/side-by-side';
import { PROPERTY_TILES, TileField, type Tile } from '@/features/listings/tile-field';
import { Button } from '@/ui/button';
import { CheckboxField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

export const NO_FILTERS = {
  minPrice: null,
  maxPrice: null,
  minBeds: null,
  minBaths: null,
  type: null,
  minSquareFeet: null,
  maxSquareFeet: null,
  maxMonthlyFees: null,
  minParking: null,
  maxDaysListed: null,
  hasPriceCut: null,
};

const atLeast = (counts: number[]): Tile[] => [
  [null, 'Any'],
  ...counts.map((count): Tile => [count, `${count}+`]),
];

const DAYS_LISTED: Tile[] = [
  [null, 'Any'],
  [1, 'A day'],
  [7, 'A week'],
  [30, '30 days'],
];

interface FilterSheetProps {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { minPrice, maxPrice, maxMonthlyFees } = filters;
  const form = useForm({
    schema: searchFilters,
    defaults: {
      ...Object.fromEntries(valuesOf(NO_FILTERS).map((name) => [name, filters[name]])),
      minPrice: minPrice && formatMoney(minPrice),
      maxPrice: maxPrice && formatMoney(maxPrice),
      maxMonthlyFees: maxMonthlyFees && formatMoney(maxMonthlyFees),
    },
    onSubmit: onApply,
  });
  const price = { form, kind: 'money', placeholder: 'Any', next: 'submit' } as const;
  const size = { ...price, kind: 'whole' } as const;
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Submit
          form={form}
          label="Show homes"
          beside={
            <Button
              grow
              kind="secondary"
              label="Clear filters"
              onPress={() => onApply(NO_FILTERS)}
            />
          }
        />
      }
    >
      <SideBySide>
        <TextField {...price} name="minPrice" label="Minimum price" />
        <TextField {...price} name="maxPrice" label="Maximum price" />
      </SideBySide>
      <TileField form={form} name="minBeds" label="Beds" tiles={atLeast([1, 2, 3, 4, 5])} />
      <TileField form={form} name="minBaths" label="Baths" tiles={atLeast([1, 1.5, 2, 3, 4])} />
      <TileField
        form={form}
        name="type"
        label="Property type"
        optional
        columns={2}
        tiles={PROPERTY_TILES}
      />
      <SideBySide>
        <TextField {...size} name="minSquareFeet" label="Minimum sq ft" />
        <TextField {...size} name="maxSquareFeet" label="Maximum sq ft" />
      </SideBySide>
      <TextField {...price} name="maxMonthlyFees" label="Highest monthly condo or HOA fee" />
      <TileField form={form} name="minParking" label="Parking spaces" tiles={atLeast([1, 2, 3])} />
      <TileField form={form} name="maxDaysListed" label="Listed within" tiles={DAYS_LISTED} />
      <CheckboxField form={form} name="hasPriceCut" label="Only homes with a price cut" />
    </Sheet>
  );
}
