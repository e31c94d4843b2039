import fc from 'fast-check';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { Pdf, renderPdf } from './pdf';
import { writeTable } from './table';
import { runsOf, wrap } from './typeset';

async function pagesOf(draw, footer) {
  const bytes = await renderPdf({ title: 'Test', footer }, draw);
  return (await extractText(new Uint8Array(bytes))).text;
}

test.each(['regular', 'bold', 'heading'])('%s prints names in five scripts', async (face) => {
  const names = ['Nguyễn Thị Hồng', 'Νίκος Παππάς', 'Ольга Щербакова', '张伟', '陳美麗', '김민준'];
  const pages = await pagesOf((pdf) => {
    for (const name of names) pdf.write(name.normalize('NFD'), { face });
  });
  expect(pages).toEqual([names.join('\n')]);
});

test('emoji are left out, and a script that no font has spoils nothing around it', async () => {
  const pages = await pagesOf((pdf) => pdf.write('Li李Ming שלום-Levi ❤️ \u202Eloved it'));
  expect(pages).toEqual(['Li李Ming ����-Levi loved it']);
});

test.each([
  ['Signed by محمد علي today', ['Signed by ', 'علي', ' ', 'محمد', ' today']],
  ['بيت (جميل) 25', ['25 (', 'جميل', ') ', 'بيت']],
  ['شقة ١٢', ['١', '٢', ' ', 'شقة']],
])('Arabic words run from the right, and numbers from the left: %s', (line, fromLeft) => {
  const runs = runsOf(line, 'regular');
  expect(runs.map(({ text }) => text)).toEqual(fromLeft);
  expect(
    runs.flatMap(({ font, text }) => font.layout(text).glyphs).map(({ id }) => id),
  ).not.toContain(0);
});

test('Arabic letters are joined', () => {
  const [{ font }] = runsOf('ببب', 'regular');
  const shapesOf = (text) => font.layout(text).glyphs.map(({ id }) => id);
  expect(new Set([...shapesOf('ببب'), ...shapesOf('ب')]).size).toBeGreaterThanOrEqual(4);
});

test('a text is as wide in each document as in the first', () => {
  const widthInNewDocument = () => {
    const pdf = new Pdf({ title: 'Test' });
    pdf.write('Welcome', { face: 'heading' });
    return pdf.doc.widthOfString('Welcome');
  };
  expect(widthInNewDocument()).toBe(widthInNewDocument());
});

test('wrapping loses no letter, and no line is too wide', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aaa 李。-\nب'), size: 'medium' });
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 20 }), (given, width) => {
      const lines = wrap(given, { width, widthOf: ({ length }) => length });
      expect(lines.join('').replace(/\s/g, '')).toBe(given.replace(/\s/g, ''));
      expect(lines.filter(({ length }) => length > width)).toEqual([]);
    }),
  );
});

test('a paragraph runs over pages, and each has its footer', async () => {
  const pages = await pagesOf((pdf) => pdf.write('porch '.repeat(1200)), '12 Elm Street');
  expect(pages.map((page) => /12 Elm Street\sPage (\d)/.exec(page)[1])).toEqual(['1', '2']);
  expect(pages.join(' ').match(/porch/g)).toHaveLength(1200);
});

test('a long table keeps every row whole, under its titles on each page', async () => {
  const numbers = Array.from({ length: 70 }, (_, index) => index);
  const columns = [
    { title: 'Left', share: 1, cell: (number) => `L${number}` },
    { title: 'Right', share: 2, cell: (number) => `R${number}${'\n'.repeat(200)}end` },
  ];
  const pages = await pagesOf((pdf) => writeTable(pdf, columns, numbers));
  expect(pages.map((page) => page.split('\n')[0])).toEqual(Array(3).fill('Left Right'));
  expect(pages.flatMap((page) => page.split('\n').slice(1))).toEqual(
    numbers.map((number) => `L${number} R${number} end`),
  );
});
