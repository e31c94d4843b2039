import { countOf, dotted, valuesOf } from '@open-house/contract/core/words';
import { IMPORT_FIELDS, type ImportField } from '@open-house/contract/listing-imports/choices';
import type { FileCode } from '@open-house/contract/listing-imports/outcome';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { CityRow, CodeRow, ColumnRow, StateRow, type Correcting } from './corrections';
import { OutcomeCard } from './outcome-card';
import { PreviewRows } from './preview-rows';
import { RowNotes } from './row-notes';

const COLUMNS_AT_FIRST = 6;

export function PreviewStep(correcting: Correcting): ReactElement {
  const { preview, choices, choose } = correcting;
  const has = (field: ImportField): boolean => preview.columns.some((one) => one.field === field);
  const columnRow = (field: ImportField): ReactElement => (
    <ColumnRow key={field} field={field} {...correcting} />
  );
  const codeRow = (fileCode: FileCode): ReactElement => (
    <CodeRow key={`${fileCode.field}:${fileCode.code}`} fileCode={fileCode} {...correcting} />
  );
  const questions = [
    !has('address') && !has('streetName') && columnRow('address'),
    !has('price') && columnRow('price'),
    preview.lacks.city && <CityRow key="city" {...correcting} />,
    preview.lacks.state && <StateRow key="state" {...correcting} />,
    ...preview.codes.filter(({ meaning }) => meaning === null).map(codeRow),
  ].filter(Boolean);
  const foundFirst = valuesOf(IMPORT_FIELDS).sort((a, b) => Number(has(b)) - Number(has(a)));
  const knownCodes = preview.codes.filter(({ meaning }) => meaning !== null);

  return (
    <Panes>
      <Pane share={3}>
        <OutcomeCard outcome={preview} />
        {preview.remembersAnswers && (
          <Notice text="Your answers for the last file with these columns are filled in. Check that they still hold." />
        )}
        {preview.conflicts > 0 && (
          <Card>
            <Toggle
              role="switch"
              label="Replace my edits"
              hint={`The file differs from what was set in the app on ${countOf(preview.conflicts, 'listing')}.`}
              isOn={choices.overwrite === true}
              onChange={(overwrite) => choose({ overwrite })}
            />
          </Card>
        )}
        {questions.length > 0 && (
          <Section title="Needs your answer">
            <RowGroup>{questions}</RowGroup>
          </Section>
        )}
        <PreviewRows title="What would change" rows={preview.changedListings} />
        <RowNotes outcome={preview} />
        <PreviewRows title="New listings" rows={preview.newListings} />
      </Pane>
      <Pane share={2}>
        <Section title="How the file is read">
          {knownCodes.length > 0 && <RowGroup>{knownCodes.map(codeRow)}</RowGroup>}
          <Card flush>
            <ListRow title="Columns" detail="Choose one to correct it." />
            <FirstFew items={foundFirst} count={COLUMNS_AT_FIRST} noun="field">
              {columnRow}
            </FirstFew>
          </Card>
          {preview.unusedColumns.length > 0 && (
            <Card role="group" aria-label="Columns not used">
              <Text bold>{`${countOf(preview.unusedColumns.length, 'column')} not used`}</Text>
              <Text size="small" color="muted">
                {dotted(...preview.unusedColumns)}
              </Text>
            </Card>
          )}
        </Section>
      </Pane>
    </Panes>
  );
}
