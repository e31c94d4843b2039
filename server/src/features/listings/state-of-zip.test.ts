import { stateOfZip } from '@open-house/contract/listings/state-of-zip';
import { expect, test } from 'vitest';
import zipcodes from 'zipcodes';

const KNOWN = ['MA', 'CT', 'RI', 'NH', 'VT', 'ME', 'NY', 'FL'];

test("the app's short table of ZIPs agrees with the server's whole one", () => {
  const areas = Object.values(zipcodes.codes).filter(({ country }) => country === 'US');
  const wrong = areas.filter(
    ({ zip, state }) => stateOfZip(zip) !== (KNOWN.includes(state) ? state : null),
  );
  expect(areas.length).toBeGreaterThan(40_000);
  expect(wrong).toEqual([]);
});

test('half a ZIP has no state', () => {
  expect(stateOfZip('0213')).toBeNull();
});
