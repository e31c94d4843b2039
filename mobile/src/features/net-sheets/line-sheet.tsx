import { formatMoney } from '@open-house/contract/core/money';
import { fee, FEE_HINT, figuresInput, type Figures } from '@open-house/contract/net-sheets/figures';
import { LINES, type SheetLine } from '@open-house/contract/net-sheets/net-sheet';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export interface LineSaver {
  /** Says which sheets a figure typed here will change. */
  reach: string;
  save: (figures: Figures) => Promise<void>;
}

export function LineSheet({
  line,
  reach,
  save,
  onClose,
}: LineSaver & { line: SheetLine; onClose: () => void }): ReactElement {
  const { name, figure, amount, working, source } = line;
  const saveAndClose = (typed: Figures[typeof name]): Promise<void> =>
    save({ [name]: typed ?? null }).then(onClose);
  const form = useForm({
    schema: figuresInput,
    defaults: { [name]: figure },
    onSubmit: (figures) => saveAndClose(figures[name]),
  });
  const clear = figure ? (
    <Button grow kind="secondary" label="Clear" onPress={() => saveAndClose(null)} />
  ) : undefined;
  return (
    <Sheet
      title={LINES[name]}
      onClose={onClose}
      footer={<Submit form={form} label="Save" beside={clear} />}
    >
      <Column gap={1}>
        <Text>{`${formatMoney(amount)}. ${working}.`}</Text>
        {source && <Text size="small" color="muted">{`Source: ${source}`}</Text>}
      </Column>
      <TextField
        form={form}
        name={name}
        kind="decimal"
        label="Your figure"
        hint={figuresInput.fields[name] === fee ? `${FEE_HINT} ${reach}` : reach}
        next="submit"
      />
    </Sheet>
  );
}
