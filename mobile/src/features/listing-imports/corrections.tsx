import { STATE_NAMES } from '@open-house/contract/core/states';
import { countOf, dotted } from '@open-house/contract/core/words';
import {
  IMPORT_FIELDS,
  importChoices,
  MEANINGS,
  type ImportChoices,
  type ImportField,
} from '@open-house/contract/listing-imports/choices';
import type { FileCode, ImportPreview } from '@open-house/contract/listing-imports/outcome';
import { useState, type ReactElement } from 'react';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { ChoiceRow } from './choice-row';

const UNANSWERED = 'Not chosen';

export interface Correcting {
  preview: ImportPreview;
  choices: ImportChoices;
  choose: (changes: ImportChoices) => unknown;
}

export function CodeRow({
  fileCode,
  choices,
  choose,
}: Correcting & { fileCode: FileCode }): ReactElement {
  const { field, code, rows, meaning } = fileCode;
  const name = IMPORT_FIELDS[field];
  const options = Object.entries(MEANINGS[field]).map(([value, label]) => ({ value, label }));
  const others = choices.codes?.filter((one) => one.field !== field || one.code !== code) ?? [];
  return (
    <ChoiceRow
      title={code ? `${name} “${code}”` : `No ${name.toLowerCase()}`}
      detail={dotted(
        options.find(({ value }) => value === meaning)?.label ?? UNANSWERED,
        countOf(rows, 'row'),
      )}
      question={code ? `What does “${code}” mean?` : `Fill in the ${name.toLowerCase()}`}
      options={options}
      value={meaning}
      onChange={(chosen) => choose({ codes: [...others, { field, code, meaning: chosen }] })}
    />
  );
}

export function ColumnRow({
  field,
  preview,
  choices,
  choose,
}: Correcting & { field: ImportField }): ReactElement {
  const options = [
    { value: null, label: 'No column', detail: '' },
    ...preview.header.map(({ name, example }, value) => ({ value, label: name, detail: example })),
  ];
  const column = preview.columns.find((one) => one.field === field)?.column ?? null;
  const current = options.find(({ value }) => value === column);
  const others = choices.columns?.filter((one) => one.field !== field) ?? [];
  return (
    <ChoiceRow
      title={IMPORT_FIELDS[field]}
      detail={dotted(current?.label, current?.detail)}
      question={`Column for ${IMPORT_FIELDS[field]}`}
      options={options}
      value={column}
      onChange={(chosen) => choose({ columns: [...others, { field, column: chosen }] })}
    />
  );
}

export function StateRow({ preview, choose }: Correcting): ReactElement {
  return (
    <ChoiceRow
      title="No state"
      detail={STATE_NAMES[preview.filledIn.state ?? ''] ?? UNANSWERED}
      question="Fill in the state"
      options={useAgentRegions().map((value) => ({ value, label: STATE_NAMES[value] ?? value }))}
      value={preview.filledIn.state}
      onChange={(state) => choose({ state })}
    />
  );
}

const cityInput = importChoices.pick(['city']);

export function CityRow({ preview, choose }: Correcting): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const form = useForm({
    schema: cityInput,
    onSubmit(city) {
      setOpen(false);
      choose(city);
    },
  });
  return (
    <>
      <ListRow
        title="No city"
        detail={preview.filledIn.city ?? UNANSWERED}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Fill in the city"
          onClose={() => setOpen(false)}
          footer={<Submit form={form} label="Use this city" />}
        >
          <TextField
            form={form}
            name="city"
            kind="words"
            label="City"
            next="submit"
            hint="For every row that has none."
          />
        </Sheet>
      )}
    </>
  );
}
