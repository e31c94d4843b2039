import type { ImportOutcome, RowNote } from '@open-house/contract/listing-imports/outcome';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { FirstFew } from '@/ui/first-few';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { formatRows } from './row-ranges';

function NotesCard({ title, notes }: { title: string; notes: RowNote[] }): ReactElement {
  const rowsByReason = new Map<string, number[]>();
  for (const { row, reason } of notes) {
    const rows = rowsByReason.get(reason) ?? [];
    rows.push(row);
    rowsByReason.set(reason, rows);
  }
  return (
    <Card role="group" aria-label={title}>
      <Text bold>{title}</Text>
      <FirstFew items={[...rowsByReason]} count={5} noun="reason">
        {([reason, rows]) => (
          <Column gap={0}>
            <Text size="small">{reason}</Text>
            <Text size="small" color="muted">
              {formatRows(rows)}
            </Text>
          </Column>
        )}
      </FirstFew>
    </Card>
  );
}

export function RowNotes({
  outcome: { skipped, warnings },
}: {
  outcome: ImportOutcome;
}): ReactElement {
  return (
    <>
      {skipped.length > 0 && <NotesCard title="Skipped rows" notes={skipped} />}
      {warnings.length > 0 && <NotesCard title="Rows to check" notes={warnings} />}
    </>
  );
}
