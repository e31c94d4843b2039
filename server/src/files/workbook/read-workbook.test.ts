import { TOO_LARGE } from '@open-house/contract/core/errors';
import { TOO_MANY_ROWS, UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { expectRefusal } from '../../../test/test-server';
import { read } from '../table.test-data';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const link = (id, kind, target) =>
  `<Relationship Id="${id}" Type="${RELATIONS}/${kind}" Target="${target}"/>`;
const inline = (text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`;

/** One sheet, with the header "Name" above the rows. Style 1 has the format given. */
function workbookOf(rows, { texts = '', format = '0', properties = '', edit = String } = {}) {
  const parts = {
    'xl/sheet.xml': `<worksheet><sheetData><row>${inline('Name')}</row>${rows}</sheetData></worksheet>`,
    'xl/texts.xml': `<sst>${texts}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode='${format}'/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets><sheet r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${link('a', 'worksheet', 'sheet.xml')}${link('b', 'sharedStrings', '/xl/Texts.xml')}${link('c', 'styles', '../xl/styles.xml')}</Relationships>`,
  };
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(edit(xml))]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

const rowsOf = async (...workbook) => (await read(workbookOf(...workbook))).rows;

test('the sheet with the known names is read, with its numbers and dates as text', async () => {
  const people = [
    ['People'],
    [],
    ['Name', 'ZIP', 'Met'],
    ['Ann', 2139, new Date('2037-03-08T13:10Z')],
  ];
  const sheets = [
    { data: [['Read', 'me', 'first', 'please']] },
    { data: people, dateFormat: 'mm/dd/yyyy' },
  ];
  expect(await read(await writeWorkbook(sheets).toBuffer())).toEqual({
    header: ['Name', 'ZIP', 'Met'],
    rows: [{ number: 4, cells: ['Ann', '2139', '2037-03-08T13:10:00'] }],
  });
});

test('any cells that another program wrote come back in their places', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'aễ🏠 <&"\n') }).map((inner) => `(${inner})`);
  const second = fc.integer({ min: 0, max: 2 ** 32 }).map((count) => new Date(count * 1000));
  const cell = fc.oneof(text, second, fc.integer(), fc.boolean(), fc.constant(null));
  const line = fc.array(cell, { maxLength: 60, size: 'max' }).map((cells) => [...cells, 'end']);
  const asText = (value) => value?.toJSON?.().slice(0, 19) ?? String(value ?? '');
  await fc.assert(
    fc.asyncProperty(fc.array(line, { minLength: 1 }), async (lines) => {
      const workbook = writeWorkbook([['Name'], ...lines], { dateFormat: 'd mmm h:mm' });
      const { rows } = await read(await workbook.toBuffer());
      expect(rows.map(({ cells }) => cells)).toEqual(lines.map((cells) => cells.map(asText)));
    }),
    { numRuns: 25 },
  );
});

test('no letter of a long workbook is garbled between two chunks', async () => {
  const names = Array.from({ length: 2000 }, (_, index) => `${index} ${'ễ🏠'.repeat(20)}`);
  const workbook = await writeWorkbook([['Name'], ...names.map((name) => [name])]).toBuffer();
  expect((await read(workbook)).rows.flatMap(({ cells }) => cells)).toEqual(names);
});

// prettier-ignore
test.each([
  ['<c t="s"><v>1</v></c>', { texts: '<si><t/></si><si>\n<r><t>Ann </t></r>\n<r><t>Lee</t></r><rPh><t>アン</t></rPh></si>' }, 'Ann Lee'],
  [inline('A_x000A_B _x005F_x000A_ &#x1F3E0; <![CDATA[<b>]]>'), {}, 'A\nB _x000A_ 🏠 <b>'],
  ['<c t="str"><f>A1</f><v>Ann</v></c>', {}, 'Ann'],
  [`${inline('Ann')}<c t="e"><v>#REF!</v></c><c s="2"/><c><f>A1</f></c>`, {}, 'Ann'],
  ['<c><v>2.1000000000000001</v></c>', {}, '2.1'],
  ['<c><v>7.243934E7</v></c>', {}, '72439340'],
  ['<c s="1"><v>1076</v></c>', { format: '[Red]#,##0 "sq ft"\\s' }, '1076'],
  ['<c s="1"><v>0.54166666666666663</v></c>', { format: '[$-409]h:mm AM/PM' }, '1899-12-30T13:00:00'],
  ['<c s="2"><v>50107.5</v></c>', {}, '2037-03-08T12:00:00'],
  ['<c s="2"><v>48645.5</v></c>', { properties: 'date1904="1"' }, '2037-03-08T12:00:00'],
  ['<c t="d"><v>2037-03-08T12:00:00.000Z</v></c>', {}, '2037-03-08T12:00:00'],
  [inline('Ann'), { edit: (xml) => `\uFEFF${xml.replace(/<\/?/g, '$&x:')}` }, 'Ann'],
])('%s with %j is %j', async (cells, options, text) => {
  expect(await rowsOf(`<row>${cells}</row>`, options)).toEqual([{ number: 2, cells: [text] }]);
});

test('a row or cell that does not name its place follows the one before', async () => {
  const rows = `<row r="7"><c r="C7"><v>1</v></c>${inline('Ann')}</row><row>${inline('Bo')}</row>`;
  expect(await rowsOf(rows)).toEqual([
    { number: 7, cells: ['', '', '1', 'Ann'] },
    { number: 8, cells: ['Bo'] },
  ]);
});

test('a damaged workbook is refused, however late the damage comes', async () => {
  const many = `<row>${inline('Ann')}</row>`.repeat(2000);
  const damaged = [
    workbookOf(many).subarray(0, 200),
    workbookOf(many, { edit: (xml) => xml.slice(0, 100_000) }),
    workbookOf(`${many}<row><c t="s"><v>0</v></c></row>`),
    workbookOf(`${many}<row><c r="?"><v>1</v></c></row>`),
    workbookOf(many, { edit: (xml) => xml.replace('sheet.xml', 'gone.xml') }),
    zipSync({ 'word/document.xml': strToU8('<document/>') }),
  ];
  for (const workbook of damaged) await expectRefusal(read(workbook), UNREADABLE_FILE);
});

test('a small file that stands for an enormous workbook is refused', async () => {
  const withSheetSize = (size) => {
    const workbook = workbookOf(`<row>${inline('Ann')}</row>`.repeat(2000));
    workbook.writeUInt32LE(size, workbook.indexOf('PK\x01\x02') + 24);
    return read(workbook);
  };
  await expectRefusal(withSheetSize(150_000_000), TOO_LARGE);
  await expectRefusal(withSheetSize(1000), UNREADABLE_FILE);
  await expectRefusal(rowsOf('<a>'.repeat(1e4) + '</a>'.repeat(1e4)), UNREADABLE_FILE);
  await expectRefusal(rowsOf(`<row>${inline('x'.repeat(11e6))}</row>`), UNREADABLE_FILE);
  await expectRefusal(rowsOf(`<row r="2000000">${inline('Ann')}</row>`), TOO_MANY_ROWS);
  await expectRefusal(rowsOf('<row><c r="BXX"><v>1</v></c></row>'.repeat(6000)), TOO_MANY_ROWS);
});
