import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon, type IconType } from '../icon';
import { Column } from '../layout';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { radius, space, useColors } from '../theme';
import { FieldFrame, type FieldProps } from './field';

export interface OptionCard {
  icon: IconType;
  title: string;
  detail: string;
}

/** One choice among a few, where each needs a line to explain it. */
export function OptionCardsField<Values extends FieldValues>({
  form,
  name,
  label,
  options,
}: FieldProps<Values> & { options: Readonly<Record<string, OptionCard>> }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { action, actionSoft, surface, outline } = useColors();
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Column role="radiogroup" aria-label={label} gap={2}>
        {Object.entries(options).map(([value, { icon, title, detail }]) => {
          const isOn = value === field.value;
          const look = isOn
            ? { backgroundColor: actionSoft, borderColor: action }
            : { backgroundColor: surface, borderColor: outline };
          return (
            <Tappable
              key={value}
              role="radio"
              aria-checked={isOn}
              onPress={() => field.onChange(value)}
              style={[styles.card, look]}
            >
              <Icon of={icon} size={24} color="action" />
              <Column gap={0} grow>
                <Text bold>{title}</Text>
                <Text size="small" color="muted">
                  {detail}
                </Text>
              </Column>
              <Icon
                of={isOn ? CircleCheck : Circle}
                size={22}
                color={isOn ? 'action' : 'outline'}
              />
            </Tappable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    paddingHorizontal: space(4),
    paddingVertical: space(3),
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
