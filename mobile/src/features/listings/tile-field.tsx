import { valuesOf } from '@open-house/contract/core/words';
import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceTile } from '@/features/events/choice-tile';
import { FieldFrame, type FieldProps } from '@/ui/form/field';
import { Icon, type IconType } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { PROPERTY_ICONS } from './property-icons';

export type Tile = readonly [value: unknown, words: string, icon?: IconType];

export const PROPERTY_TILES = valuesOf(PROPERTY_TYPES).map((type): Tile => [
  type,
  PROPERTY_TYPES[type],
  PROPERTY_ICONS[type],
]);

interface TileFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  tiles: readonly Tile[];
  columns?: number;
  /** Tapping the chosen tile clears it. */
  optional?: boolean;
}

/** One choice among short ones, in an even grid. A tile widens for words that need it. */
export function TileField<Values extends FieldValues>({
  form,
  name,
  label,
  tiles,
  columns = tiles.length,
  optional,
}: TileFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} wrap gap={0} style={styles.grid}>
        {tiles.map(([value, words, icon]) => (
          <View key={words} style={[styles.cell, { minWidth: `${99.9 / columns}%` }]}>
            <ChoiceTile
              role="radio"
              isOn={value === (field.value ?? null)}
              onPress={() => field.onChange(optional && value === field.value ? null : value)}
              style={styles.tile}
            >
              {(ink) => (
                <>
                  {icon && <Icon of={icon} size={18} color={ink} />}
                  <Text size="small" bold color={ink}>
                    {words}
                  </Text>
                </>
              )}
            </ChoiceTile>
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space(0.5) },
  cell: { flexGrow: 1, padding: space(0.5) },
  tile: { flexDirection: 'row', gap: space(2), paddingHorizontal: space(1) },
});
