import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { ListingInput } from '@open-house/contract/listings/listing-input';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { Button } from '@/ui/button';
import { ChoiceField, YES_NO } from '@/ui/form/choice-field';
import { FieldFrame } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { AtPropertyButton } from './at-property-button';

interface FieldsProps {
  form: Form<ListingInput>;
}

function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="flex-start">
      {Children.map(children, (field) => (
        <Column grow>{field}</Column>
      ))}
    </Row>
  );
}

function PinField({ form }: FieldsProps): ReactElement {
  const isPinned = useWatch({ control: form.control, name: 'lat' }) != null;

  function setPin({ lat, lng }: Pick<ListingInput, 'lat' | 'lng'>): void {
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
  }

  return isPinned ? (
    <Notice
      tone="positive"
      text="The home is pinned where you are standing."
      action={
        <Button
          kind="quiet"
          compact
          label="Undo"
          onPress={() => setPin({ lat: null, lng: null })}
        />
      }
    />
  ) : (
    <FieldFrame hint="Optional. We find the home from its address; pinning it at the door is more exact.">
      <AtPropertyButton onPin={setPin} />
    </FieldFrame>
  );
}

export function AddressFields({ form }: FieldsProps): ReactElement {
  const chosen = useWatch({ control: form.control, name: 'state' });
  const states = [...new Set([...useAgentRegions(), chosen])].filter(Boolean);
  return (
    <Section title="Address">
      <TextField form={form} name="address" kind="words" label="Street address" />
      <Row align="flex-start">
        <Column style={{ flex: 2 }}>
          <TextField form={form} name="city" kind="words" label="City" />
        </Column>
        <Column grow>
          <TextField form={form} name="zip" kind="zip" autoComplete="off" label="ZIP" />
        </Column>
      </Row>
      <ChoiceField
        form={form}
        name="state"
        label="State"
        options={states.map((state) => [state, state] as const)}
      />
      <PinField form={form} />
    </Section>
  );
}

export function HomeFields({ form }: FieldsProps): ReactElement {
  return (
    <Section title="The home">
      <TextField form={form} name="price" kind="decimal" label="Price" placeholder="$" />
      <ChoiceField form={form} name="type" label="Property type" options={PROPERTY_TYPES} />
      <SideBySide>
        <TextField form={form} name="beds" kind="whole" label="Beds" />
        <TextField form={form} name="baths" kind="decimal" label="Baths" />
        <TextField form={form} name="squareFeet" kind="whole" label="Sq ft" />
      </SideBySide>
      <TextField form={form} name="description" kind="paragraph" label="Description" />
    </Section>
  );
}

export function OptionalFactFields({ form }: FieldsProps): ReactElement {
  const fact = { form, options: YES_NO, optional: true };
  return (
    <Section title="More facts">
      <Text size="small" color="muted">
        All optional. They decide which disclosures go on this listing's checklist.
      </Text>
      <SideBySide>
        <TextField form={form} name="yearBuilt" kind="whole" label="Year built" />
        <TextField form={form} name="mlsNumber" kind="code" label="MLS number" />
      </SideBySide>
      <SideBySide>
        <ChoiceField {...fact} name="hasHoa" label="Condo or HOA" />
        <ChoiceField {...fact} name="isWaterfront" label="Waterfront" />
      </SideBySide>
      <SideBySide>
        <ChoiceField {...fact} name="hasSeptic" label="Septic system" />
        <ChoiceField {...fact} name="hasWell" label="Private well" />
      </SideBySide>
    </Section>
  );
}
