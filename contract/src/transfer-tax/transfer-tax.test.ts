import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { transferTaxOn } from './transfer-tax';

const USUAL = { county: null, town: null, type: 'single', closingOn: '2026-06-01' };
const taxOn = (sale, price) => transferTaxOn({ ...USUAL, ...sale, price: String(price) });
const centsOn = (sale, cents) =>
  new Big(taxOn(sale, new Big(cents).div(100).toFixed(2)).sellerPays).times(100).toNumber();

const [MA, CT, RI, NH, VT, ME, NY, FL] = ['MA', 'CT', 'RI', 'NH', 'VT', 'ME', 'NY', 'FL'].map(
  (state) => ({ state }),
);
const CAPE = { ...MA, county: 'Barnstable' };
const NORWICH = { ...CT, town: 'Norwich' };
const NYC = { ...NY, county: 'Kings' };
const MIAMI = { ...FL, county: 'Miami-Dade' };
const NYC_LAND = { ...NYC, type: 'land' };
const MOUNT_VERNON = { ...NY, town: 'Mount Vernon' };

describe('worked examples', () => {
  test.each([
    ['the Dukes registry', { ...MA, county: 'Dukes' }, 1_546_300, '7052.04'],
    ['easternctrealtors.com', { ...CT, town: 'Ledyard' }, 300_000, '3000'],
    ['easternctrealtors.com', NORWICH, 300_000, '3750'],
    ['easternctrealtors.com', { ...CT, town: 'Ledyard' }, 1_000_000, '11000'],
    ['easternctrealtors.com', NORWICH, 1_000_000, '13500'],
    ['cunninghamrealtor.com', { ...RI, closingOn: '2025-11-01' }, 1_000_000, '9000'],
    ['transfertaxcalculator.com', NH, 300_000, '2250'],
    ['trulia.com', ME, 200_000, '440'],
    ['homelight.com', ME, 376_000, '827.20'],
    ['bernsteinshur.com', ME, 3_000_000, '14200'],
    ['bernsteinshur.com', { ...ME, closingOn: '2025-10-31' }, 3_000_000, '6600'],
    ['ftic.net', { ...FL, county: 'Broward' }, 180_000, '1260'],
  ])('printed by %s: %o at %i', (_, sale, price, sellerPays) => {
    expect(taxOn(sale, price).sellerPays).toBe(sellerPays);
  });

  test("printed by bhhlegal.com: Connecticut's three slices", () => {
    expect(taxOn(CT, 3_000_000).stateTax).toMatchObject({
      amount: '38500',
      working:
        '0.75% of $800,000, plus 1.25% of $1,700,000 over $800,000, plus 2.25% of $500,000 over $2,500,000',
    });
  });

  test.each([
    [MA, 500_000, '2280', '0'],
    [MA, 500_001, '2282.28', '0'],
    [CAPE, 500_000, '3240', '0'],
    [CAPE, 750_250, '4863.24', '0'],
    [RI, 500_000, '3750', '0'],
    [RI, 824_000, '6180', '0'],
    [RI, 824_001, '6187.50', '0'],
    [RI, 1_000_000, '8820', '0'],
    [{ ...RI, closingOn: '2025-12-31' }, 1_200_000, '12000', '0'],
    [NH, 425_050, '3188', '0'],
    [NH, 300_200, '2252', '0'],
    [VT, 500_000, '0', '0'],
    [ME, 1_000_001, '2203', '0'],
    [{ ...NY, county: 'Albany' }, 650_250, '2602', '0'],
    [NYC, 500_000, '2000', '5000'],
    [NYC, 500_001, '2002', '7125.01'],
    [NYC, 1_000_000, '4000', '14250'],
    [NYC, 2_999_999, '12000', '42749.99'],
    [NYC, 3_000_000, '19500', '42750'],
    [{ ...NY, county: 'Erie' }, 200_000, '800', '1000'],
    [FL, 450_050, '3150.70', '0'],
    [MIAMI, 500_000, '3000', '0'],
    [{ ...MIAMI, type: 'condo' }, 500_000, '3000', '0'],
    [{ ...MIAMI, type: 'land' }, 500_000, '3000', '2250'],
  ])('worked from the rule by a model: %o at %i', (sale, price, state, local) => {
    expect(taxOn(sale, price)).toMatchObject({
      stateTax: { amount: state },
      localTax: { amount: local },
    });
  });
});

// The rules again, in whole cents and with none of the rate table.
const dollars = (amount) => amount * 100;
const units = (cents, size) => Math.ceil(Math.max(cents, 0) / dollars(size));
const over = (cents, threshold) => Math.max(cents - dollars(threshold), 0);
const per100k = (product) => Math.floor((product + 50_000) / 100_000);
const newYork = (cents) => (cents > dollars(500) ? units(cents, 500) * 200 : 0);
const newYorkCity = (higherFrom, low, high) => (cents) =>
  (cents >= dollars(higherFrom) ? units(cents, 500) * 325 : newYork(cents)) +
  per100k(cents * (cents > dollars(500_000) ? high : low));
const rhodeIsland = (threshold, rate) => (cents) =>
  cents > dollars(100) ? (units(cents, 500) + units(over(cents, threshold), 500)) * rate : 0;

const RULES = [
  [MA, [100, 500_000], (cents) => (cents > dollars(100) ? units(cents, 500) * 228 : 0)],
  [CAPE, [100, 500_000], (cents) => (cents > dollars(100) ? units(cents, 500) * 324 : 0)],
  [
    NORWICH,
    [2_000, 800_000, 2_500_000],
    (cents) =>
      cents < dollars(2_000)
        ? 0
        : per100k(cents * 750 + over(cents, 800_000) * 500 + over(cents, 2_500_000) * 1_000) +
          per100k(cents * 500),
  ],
  [RI, [100, 824_000], rhodeIsland(824_000, 375)],
  [{ ...RI, closingOn: '2025-10-01' }, [800_000], rhodeIsland(800_000, 375)],
  [{ ...RI, closingOn: '2025-09-30' }, [800_000], rhodeIsland(800_000, 230)],
  [{ ...RI, type: 'land' }, [824_000], rhodeIsland(Infinity, 375)],
  [
    NH,
    [4_000, 300_200],
    (cents) =>
      cents > dollars(4_000) ? dollars(Math.round(units(cents, 100) * 0.75)) : dollars(20),
  ],
  [
    { ...ME, closingOn: '2025-11-01' },
    [1_000_000],
    (cents) => units(cents, 500) * 110 + units(over(cents, 1_000_000), 500) * 190,
  ],
  [NY, [500, 3_000_000], newYork],
  [NYC, [500_000, 2_000_000, 3_000_000], newYorkCity(3_000_000, 1_000, 1_425)],
  [NYC_LAND, [500_000, 2_000_000], newYorkCity(2_000_000, 1_425, 2_625)],
  [MOUNT_VERNON, [100_000], (cents) => newYork(cents) + per100k(over(cents, 100_000) * 1_000)],
  [FL, [450_000], (cents) => units(cents, 100) * 70],
  [{ ...MIAMI, type: 'multi' }, [450_000], (cents) => units(cents, 100) * 105],
];

describe.each(RULES)('%o', (sale, thresholds, rule) => {
  test.each(thresholds)('follows its rule on both sides of $%i', (threshold) => {
    fc.assert(
      fc.property(
        fc.integer({ min: Math.max(-200_000, 1 - dollars(threshold)), max: 200_000 }),
        (offset) => {
          const cents = dollars(threshold) + offset;
          expect(centsOn(sale, cents)).toBe(rule(cents));
        },
      ),
      { examples: [[-1], [0], [1]] },
    );
  });

  test('a higher price never owes less', () => {
    const cents = fc.integer({ min: 1, max: dollars(5_000_000) });
    fc.assert(
      fc.property(
        cents,
        cents,
        (price, more) => centsOn(sale, price + more) >= centsOn(sale, price),
      ),
    );
  });
});

test('a line says so when its rate is unsettled, and only then', () => {
  const in2027 = { ...RI, closingOn: '2027-01-01' };
  expect(taxOn(in2027, 900_000).stateTax.caution).toContain('unsettled');
  expect(taxOn(in2027, 824_000).stateTax.caution).toBeNull();
  expect(taxOn(RI, 900_000).stateTax.caution).toBeNull();
  expect(taxOn({ ...CT, town: 'Stamford' }, 900_000).localTax.caution).toContain('unsettled');
});
