// read-excel-file, ExcelJS and SheetJS each lose text in some of this folder's tests, and hold a
// whole sheet in memory. So it reads the format itself, on zip and XML libraries.
import { posix } from 'node:path';
import { refuseField } from '@open-house/contract/core/errors';
import type { Grid } from '../grid';
import {
  openArchive,
  refuseUnreadable,
  WORKBOOK_TOO_LARGE,
  type Archive,
  type Part,
} from './archive';
import { readDateStyles } from './dates';
import { readSheet } from './sheet';
import { readSharedTexts } from './texts';
import { isTrue } from './xml';

const MAX_SHEETS = 500;

type Links = Map<string, { kind: string; part: Part | undefined }>;

async function readLinks(archive: Archive): Promise<Links> {
  const list = archive('/xl/_rels/workbook.xml.rels') ?? refuseUnreadable();
  const links: Links = new Map();
  for await (const { attributes } of list.elements('Relationship')) {
    const { Id: id = '', Type: type = '', Target: target = '' } = attributes;
    links.set(id, { kind: posix.basename(type), part: archive(posix.resolve('/xl', target)) });
  }
  return links;
}

async function readContents(
  archive: Archive,
  links: Links,
): Promise<{ sheets: Set<Part>; countsFrom1904: boolean }> {
  const list = archive('/xl/workbook.xml') ?? refuseUnreadable();
  const contents = { sheets: new Set<Part>(), countsFrom1904: false };
  for await (const { attributes } of list.elements('workbookPr', 'sheet')) {
    contents.countsFrom1904 ||= isTrue(attributes.date1904);
    const [, id = ''] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
    const link = links.get(id);
    if (link?.kind === 'worksheet') contents.sheets.add(link.part ?? refuseUnreadable());
  }
  return contents;
}

/** Each sheet of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  const archive = await openArchive(bytes);
  const links = await readLinks(archive);
  const { sheets, countsFrom1904 } = await readContents(archive, links);
  if (sheets.size > MAX_SHEETS) refuseField('file', WORKBOOK_TOO_LARGE);

  const partOf = (kind: string): Part | undefined =>
    [...links.values()].find((link) => link.kind === kind)?.part;
  const book = {
    countsFrom1904,
    dateStyles: await readDateStyles(partOf('styles')),
    sharedText: await readSharedTexts(partOf('sharedStrings')),
  };
  return [...sheets].map((sheet) => readSheet(sheet, book));
}
