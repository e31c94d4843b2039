import type { ListingInput } from '@open-house/contract/listings/listing-input';
import { stateOfZip } from '@open-house/contract/listings/state-of-zip';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { Button } from '@/ui/button';
import { FieldFrame } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/theme';
import { AtPropertyButton } from './at-property-button';
import { SideBySide } from './side-by-side';
import { PROPERTY_TILES, TileField } from './tile-field';

export interface FieldsProps {
  form: Form<ListingInput>;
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
    <FieldFrame hint="Optional. We find the home by its address, but a pin at the door is more exact.">
      <AtPropertyButton onPin={setPin} />
    </FieldFrame>
  );
}

/** Follows a typed ZIP, since a state left at the agent's own would bring the wrong disclosures. */
function StateField({ form }: FieldsProps): ReactElement {
  const { control, subscribe, setValue } = form;
  const chosen = useWatch({ control, name: 'state' });
  const states = [...new Set([...useAgentRegions(), chosen])].filter(Boolean);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const state = name === 'zip' && stateOfZip(values.zip?.trim().slice(0, 5) ?? '');
          if (state) setValue('state', state, { shouldDirty: true });
        },
      }),
    [subscribe, setValue],
  );

  return (
    <TileField
      form={form}
      name="state"
      label="State"
      columns={4}
      tiles={states.map((state) => [state, state])}
    />
  );
}

export function ListedByFields({ form }: FieldsProps): ReactElement {
  const theirs = { form, autoComplete: 'off' } as const;
  return (
    <Section title="Its agent">
      <Text size="small" color="muted">
        The door, the invitation and the sign credit them, and the home stays out of search.
      </Text>
      <TextField
        {...theirs}
        name="listedBy.name"
        kind="words"
        label="Agent's name"
        next="listedBy.brokerage"
      />
      <TextField
        {...theirs}
        name="listedBy.brokerage"
        kind="words"
        label="Their brokerage"
        next="listedBy.phone"
      />
      <TextField
        {...theirs}
        name="listedBy.phone"
        kind="phone"
        label="Their phone"
        next="address"
      />
    </Section>
  );
}

export function AddressFields({ form }: FieldsProps): ReactElement {
  return (
    <Section title="Address">
      <TextField form={form} name="address" kind="words" label="Street address" next="city" />
      <Row align="flex-start">
        <Column style={{ flex: useIsCramped() ? 1 : 2 }}>
          <TextField form={form} name="city" kind="words" label="City" next="zip" />
        </Column>
        <Column grow>
          <TextField
            form={form}
            name="zip"
            kind="zip"
            autoComplete="off"
            label="ZIP"
            next="price"
          />
        </Column>
      </Row>
      <StateField form={form} />
      <PinField form={form} />
    </Section>
  );
}

export function HomeFields({ form }: FieldsProps): ReactElement {
  return (
    <Section title="The home">
      <TextField form={form} name="price" kind="money" label="Price" next="beds" placeholder="$" />
      <TileField form={form} name="type" label="Property type" columns={2} tiles={PROPERTY_TILES} />
      <SideBySide>
        <TextField form={form} name="beds" kind="whole" label="Beds" next="baths" />
        <TextField form={form} name="baths" kind="decimal" label="Baths" next="squareFeet" />
        <TextField form={form} name="squareFeet" kind="whole" label="Sq ft" />
      </SideBySide>
      <TextField form={form} name="description" kind="paragraph" label="Description" />
    </Section>
  );
}
