import { parseColor, type BrandInput } from '@open-house/contract/brands/brand';
import { light } from '@open-house/contract/core/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { MIN_TARGET, radius, useColors } from '@/ui/theme';

const SWATCHES = {
  Navy: '#1B3A6B',
  Teal: '#0F6B72',
  Wine: '#7A1F3D',
  Brick: '#B0451F',
  Gold: '#96701A',
  Charcoal: '#26282B',
};

export function ColorField({ form }: { form: Form<BrandInput> }): ReactElement {
  const chosen = parseColor(useWatch({ control: form.control, name: 'color' }) ?? '');
  const { outline } = useColors();
  return (
    <>
      <FieldFrame label="Color">
        <Row role="radiogroup" aria-label="Color" wrap gap={1}>
          {Object.entries(SWATCHES).map(([name, color]) => (
            <Tappable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={color === chosen}
              onPress={() =>
                form.setValue('color', color, { shouldDirty: true, shouldValidate: true })
              }
              style={[styles.swatch, { backgroundColor: color, borderColor: outline }]}
            >
              {color === chosen && <Check color={light.surface} size={20} />}
            </Tappable>
          ))}
        </Row>
      </FieldFrame>
      <TextField
        form={form}
        name="color"
        kind="code"
        label="Color code"
        placeholder={light.action}
        hint="Any color works. Words and buttons get the nearest shade that is easy to read."
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderWidth: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
