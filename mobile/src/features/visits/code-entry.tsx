import { REQUIRED, shortCode } from '@open-house/contract/core/fields';
import { CHECK_IN_CODE_LENGTH } from '@open-house/contract/events/event';
import { readStampedCode } from '@open-house/contract/standing-codes/stamped-code';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

const typedCode = object({ code: shortCode(CHECK_IN_CODE_LENGTH).required(REQUIRED) });

interface CodeEntryProps {
  onCode: (checkInCode: string) => unknown;
  autoFocus?: boolean;
  /** An earlier try, to correct. */
  typed?: string;
}

export function CodeEntry({ onCode, autoFocus, typed = '' }: CodeEntryProps): ReactElement {
  const form = useForm({
    schema: typedCode,
    defaults: { code: readStampedCode(typed) ? '' : typed },
    onSubmit: ({ code }) => onCode(code),
  });
  return (
    <>
      <TextField
        form={form}
        name="code"
        kind="code"
        label="Check-in code"
        hint={`The ${CHECK_IN_CODE_LENGTH} characters beside the host's QR code.`}
        autoFocus={autoFocus}
        next="submit"
      />
      <Button label="Continue" onPress={form.submit} />
    </>
  );
}

export function CodeSheet({
  onClose,
  ...entry
}: CodeEntryProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Type the code" onClose={onClose}>
      <CodeEntry autoFocus {...entry} />
    </Sheet>
  );
}
