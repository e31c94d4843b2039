import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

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
          <RowGroup>
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                title={option.label}
                detail={option.detail}
                trailing={option.value === value && <Icon of={Check} color="action" />}
                onPress={() => pick(option.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
