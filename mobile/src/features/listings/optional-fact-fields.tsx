import { hidesPastTaxes } from '@open-house/contract/listings/past-taxes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/ui/button';
import { YES_NO } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { FieldsProps } from './listing-fields';
import { SideBySide } from './side-by-side';
import { TileField } from './tile-field';

const FOLDED_FACTS = [
  'yearlyTaxes',
  'monthlyFees',
  'lotSquareFeet',
  'parkingSpaces',
  'neighborhood',
  'listedOn',
] as const;

function FoldedFields({ form, autoFocus }: FieldsProps & { autoFocus: boolean }): ReactElement {
  const state = useWatch({ control: form.control, name: 'state' });
  const dollars = { form, kind: 'money', placeholder: '$' } as const;
  const whole = { form, kind: 'whole' } as const;
  return (
    <>
      <SideBySide>
        <TextField
          {...dollars}
          name="yearlyTaxes"
          label="Taxes a year"
          hint={hidesPastTaxes({ state }) ? 'Kept from buyers in Florida' : undefined}
          autoFocus={autoFocus}
          next="monthlyFees"
        />
        <TextField {...dollars} name="monthlyFees" label="Fees a month" next="lotSquareFeet" />
      </SideBySide>
      <SideBySide>
        <TextField
          {...whole}
          name="lotSquareFeet"
          label="Lot, in sq ft"
          hint="An acre is 43,560"
          next="parkingSpaces"
        />
        <TextField {...whole} name="parkingSpaces" label="Parking spaces" next="neighborhood" />
      </SideBySide>
      <TextField form={form} name="neighborhood" kind="words" label="Neighborhood" />
      <DayField
        form={form}
        name="listedOn"
        label="Listed on"
        hint="If it was on the market before you added it here"
        optional
      />
    </>
  );
}

export function OptionalFactFields({ form }: FieldsProps): ReactElement {
  const [hadAny] = useState(() => form.getValues(FOLDED_FACTS).some((value) => value != null));
  const [isUnfolded, setUnfolded] = useState(hadAny);
  const fact = { form, tiles: YES_NO, optional: true };
  return (
    <Section
      title="More facts"
      action={
        !isUnfolded && (
          <Button
            kind="quiet"
            compact
            icon={Plus}
            label="Taxes, fees, lot"
            onPress={() => setUnfolded(true)}
          />
        )
      }
    >
      <Text size="small" color="muted">
        All optional. Some decide the disclosures.
      </Text>
      {isUnfolded && <FoldedFields form={form} autoFocus={!hadAny} />}
      <SideBySide>
        <TextField form={form} name="yearBuilt" kind="whole" label="Year built" next="mlsNumber" />
        <TextField form={form} name="mlsNumber" kind="code" label="MLS number" />
      </SideBySide>
      <SideBySide>
        <TileField {...fact} name="hasHoa" label="Condo or HOA" />
        <TileField {...fact} name="isWaterfront" label="Waterfront" />
      </SideBySide>
      <SideBySide>
        <TileField {...fact} name="hasSeptic" label="Septic system" />
        <TileField {...fact} name="hasWell" label="Private well" />
      </SideBySide>
    </Section>
  );
}
