import { countOf } from '@open-house/contract/core/words';
import type { Recipient } from '@open-house/contract/texting/run';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldFrame } from '@/ui/form/field';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useIsWide } from '@/ui/theme';
import { RecipientPicker, type RecipientPickerProps } from './recipient-picker';

const TITLE = 'Choose people';
const NAMES_SHOWN = 3;

function listNames(people: Recipient[]): string {
  const names = people
    .slice(0, NAMES_SHOWN)
    .map(({ name }) => name)
    .join(', ');
  return people.length > NAMES_SHOWN ? `${names} and ${people.length - NAMES_SHOWN} more` : names;
}

/** The picker itself where there is room, and on a phone a row that opens it. */
export function RecipientsField({
  error,
  ...picker
}: RecipientPickerProps & { error?: string }): ReactElement {
  const { chosen } = picker;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (useIsWide()) {
    return (
      <Card role="group" aria-label={TITLE}>
        {error && <Notice tone="danger" text={error} />}
        <RecipientPicker {...picker} />
      </Card>
    );
  }
  return (
    <FieldFrame label="To" error={error}>
      <RowGroup>
        <ListRow
          icon={Users}
          title={chosen.length > 0 ? countOf(chosen.length, 'person', 'people') : TITLE}
          detail={listNames(chosen) || 'Each gets a text of their own'}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title={TITLE} onClose={close} footer={<Button label="Done" onPress={close} />}>
          <RecipientPicker {...picker} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
