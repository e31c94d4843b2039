import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { renderPdf } from './pdf';
import { writeTable } from './table';

async function pagesOf(draw, footer) {
  const bytes = await renderPdf({ title: 'Test', footer }, draw);
  return (await extractText(new Uint8Array(bytes))).text;
}

test.each(['regular', 'bold', 'heading'])('%s prints Latin, Greek and Cyrillic', async (face) => {
  const names = ['Nguyễn Thị Hồng', 'Νίκος Παππάς', 'Ольга Щербакова'];
  const pages = await pagesOf((pdf) => {
    for (const name of names) pdf.write(name.normalize('NFD'), { face });
  });
  expect(pages).toEqual([names.join('\n')]);
});

test('a character that the fonts lack is a placeholder, and spoils nothing around it', async () => {
  const pages = await pagesOf((pdf) => pdf.write('Li李Ming שלום-Levi ❤️ \u202Eloved it'));
  expect(pages).toEqual(['Li�Ming ����-Levi � loved it']);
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
