import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Tappable } from '@/ui/tappable';

interface ChoiceRowProps<Value> {
  title: string;
  detail: string;
  question: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

/** A row that opens a sheet of options. */
export function ChoiceRow<Value>({
  title,
  detail,
  question,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);

  function pick(picked: Value): void {
    setOpen(false);
    if (picked !== value) onChange(picked);
  }

  return (
    <>
      <ListRow title={title} detail={detail} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={question} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={question}>
            <RowGroup>
              {options.map((option) => (
                <Tappable
                  key={String(option.value)}
                  role="radio"
                  tintsOnHover
                  aria-checked={option.value === value}
                  onPress={() => pick(option.value)}
                >
                  <ListRow
                    title={option.label}
                    detail={option.detail}
                    trailing={option.value === value && <Icon of={Check} color="action" />}
                  />
                </Tappable>
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
