import { formatMoney } from '@open-house/contract/core/money';
import { searchFilters, type SearchFilters } from '@open-house/contract/search/filters';
import type { ReactElement } from 'react';
import { SideBySide } from '@/features/listings/side-by-side';
import { PROPERTY_TILES, TileField, type Tile } from '@/features/listings/tile-field';
import { Button } from '@/ui/button';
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
};

const atLeast = (counts: number[]): Tile[] => [
  [null, 'Any'],
  ...counts.map((count): Tile => [count, `${count}+`]),
];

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
  const price = { form, kind: 'money', placeholder: 'Any', next: 'submit' } as const;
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
    </Sheet>
  );
}
