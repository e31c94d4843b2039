import { foldName } from './fold-name';
import { readTable } from './read-table';

export async function read(content, maxRows = 10_000) {
  const { header, forEachRow } = await readTable(Buffer.from(content), {
    maxRows,
    isKnownColumn: (name) => ['name', 'zip'].includes(foldName(name)),
  });
  const rows = [];
  await forEachRow((row) => rows.push(row));
  return { header, rows };
}
