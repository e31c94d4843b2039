import { expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { paperwork } from '../features/compliance/paperwork.test-data';

const { cast } = useTestServer();

const NAMES = ['Lead Paint.pdf', 'Déclaration #2 + notes.pdf', '100% final.pdf', '5%off.pdf'];

async function storedNames(sentNames) {
  const { attach } = await paperwork(await cast.openHouse());
  const names = [];
  for (const name of sentNames) names.push((await attach(name, name)).fileName);
  return names;
}

test("a file's name is the same from a phone, which percent-encodes it", async () => {
  expect(await storedNames(NAMES.map(encodeURIComponent))).toEqual(NAMES);
});

test("a percent sign in a browser's file name stays", async () => {
  const names = [
    ...NAMES,
    'Up 5%20 units.pdf',
    '3%25down (final).pdf',
    '50%Equity.pdf',
    '9%ad.pdf',
  ];
  expect(await storedNames(names)).toEqual(names);
});
