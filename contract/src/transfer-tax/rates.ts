// What a seller customarily pays. Model-compiled from public pages, and reviewed by no attorney.
import type { Day } from '../core/days';
import type { PropertyType } from '../listings/listing';

export const RATES_AS_OF = 'January 2027';

/** On the slice of the price between `over` and `upTo`. A part of `per` counts as a whole one. */
export type Charge = { over?: number; upTo?: number } & (
  { percent: string } | { dollars: string; per: number } | { flat: string }
);

export interface Rate {
  /** The first closing day to which it applies. */
  from?: Day;
  counties?: string[];
  towns?: string[];
  types?: PropertyType[];
  priceOver?: number;
  priceFrom?: number;
  charges: Charge[];
  sellerPaysHalf?: true;
  roundsToDollar?: true;
  source: string;
  /** Why it may be wrong. */
  unsettled?: string;
}

/** In each list, the first rate that fits the sale applies. With none, nothing is due. */
export interface StateRates {
  state: Rate[];
  local: Rate[];
}

const HOMES: PropertyType[] = ['single', 'condo', 'multi'];

const MA: StateRates = {
  state: [
    {
      from: '2016-07-01',
      counties: ['Barnstable'],
      priceOver: 100,
      charges: [{ dollars: '3.24', per: 500 }],
      source: 'Barnstable County, capecod.gov',
    },
    {
      counties: ['Barnstable'],
      priceOver: 100,
      charges: [{ dollars: '3.06', per: 500 }],
      source: 'Older rate tables',
      unsettled: 'The rate before July 2016 was not confirmed.',
    },
    {
      priceOver: 100,
      charges: [{ dollars: '2.28', per: 500 }],
      source: 'G.L. c. 64D; massrods.com',
    },
  ],
  local: [],
};

const CT_STATE = { priceFrom: 2_000, source: 'Conn. Gen. Stat. § 12-494' };
const CT_TOWN = { priceFrom: 2_000, source: 'bhhlegal.com' };
// prettier-ignore
const CT_HALF_PERCENT_TOWNS = [
  'Bloomfield', 'Bridgeport', 'Bristol', 'East Hartford', 'Hamden', 'Hartford', 'Meriden', 'Middletown',
  'New Britain', 'New Haven', 'New London', 'Norwalk', 'Norwich', 'Southington', 'Waterbury', 'Windham',
];
const CT: StateRates = {
  state: [
    {
      ...CT_STATE,
      types: ['single', 'condo'],
      charges: [
        { percent: '0.75', upTo: 800_000 },
        { percent: '1.25', over: 800_000, upTo: 2_500_000 },
        { percent: '2.25', over: 2_500_000 },
      ],
    },
    {
      ...CT_STATE,
      types: ['multi'],
      priceOver: 800_000,
      charges: [{ percent: '0.75' }],
      unsettled:
        'This is the rate for an apartment building. A home with a few units may owe more.',
    },
    { ...CT_STATE, charges: [{ percent: '0.75' }] },
  ],
  local: [
    { ...CT_TOWN, towns: CT_HALF_PERCENT_TOWNS, charges: [{ percent: '0.5' }] },
    {
      ...CT_TOWN,
      towns: ['Groton'],
      charges: [{ percent: '0.5' }],
      unsettled: 'Groton may be back at 0.25%.',
    },
    {
      ...CT_TOWN,
      towns: ['Stamford'],
      charges: [{ percent: '0.35' }],
      unsettled: 'Stamford may now charge 0.5% from about $1,000,000.',
    },
    {
      ...CT_TOWN,
      towns: ['West Haven'],
      charges: [{ percent: '0.25' }],
      unsettled: 'West Haven may now charge 0.5%.',
    },
    { ...CT_STATE, charges: [{ percent: '0.25' }] },
  ],
};

/** A home pays the rate a second time on the part over that year's threshold. */
function rhodeIsland(
  dollars: string,
  threshold: number,
  when: Pick<Rate, 'from' | 'unsettled'>,
): Rate[] {
  const base = { dollars, per: 500 };
  const source = 'R.I. Gen. Laws § 44-25-1; Division of Taxation advisory 2025-13';
  return [
    {
      ...when,
      source,
      types: HOMES,
      priceOver: threshold,
      charges: [base, { ...base, over: threshold }],
    },
    { from: when.from, source, priceOver: 100, charges: [base] },
  ];
}
const RI: StateRates = {
  state: [
    ...rhodeIsland('3.75', 824_000, {
      from: '2027-01-01',
      unsettled:
        "The threshold moves each January, and this is 2026's. Each $10,000 more takes $75 off.",
    }),
    ...rhodeIsland('3.75', 824_000, { from: '2026-01-01' }),
    ...rhodeIsland('3.75', 800_000, { from: '2025-10-01' }),
    ...rhodeIsland('2.30', 800_000, {}),
  ],
  local: [],
};

const NH: StateRates = {
  state: [
    {
      priceOver: 4_000,
      charges: [{ dollars: '0.75', per: 100 }],
      roundsToDollar: true,
      source: 'RSA 78-B:1',
    },
    { charges: [{ flat: '20' }], source: 'RSA 78-B:1' },
  ],
  local: [],
};

const VT: StateRates = { state: [{ charges: [], source: '32 V.S.A. ch. 231' }], local: [] };

const ME_BASE = { dollars: '2.20', per: 500 };
const ME: StateRates = {
  state: [
    {
      from: '2025-11-01',
      charges: [ME_BASE, { dollars: '3.80', per: 500, over: 1_000_000 }],
      sellerPaysHalf: true,
      source: '36 M.R.S. § 4641-A; bernsteinshur.com on LD 210',
    },
    { charges: [ME_BASE], sellerPaysHalf: true, source: '36 M.R.S. § 4641-A' },
  ],
  local: [],
};

const NYC = {
  counties: ['New York', 'Kings', 'Queens', 'Bronx', 'Richmond'],
  source: 'judicialtitle.com; advantagetitle.com',
};
const NYC_MULTI = {
  ...NYC,
  types: ['multi' as const],
  unsettled: 'This is the rate for up to three units. Four or more can owe more.',
};
const WESTCHESTER = { source: 'hauseit.com' };
const NY_COUNTY = {
  source: 'advantagetitle.com',
  unsettled: "The county's rate comes from an old list.",
};
const NY: StateRates = {
  state: [
    { ...NYC, priceFrom: 3_000_000, charges: [{ dollars: '3.25', per: 500 }] },
    { ...NYC, types: ['land'], priceFrom: 2_000_000, charges: [{ dollars: '3.25', per: 500 }] },
    { ...NYC_MULTI, priceFrom: 2_000_000, charges: [{ dollars: '2', per: 500 }] },
    {
      priceOver: 500,
      charges: [{ dollars: '2', per: 500 }],
      source: 'N.Y. Tax Law § 1402; tax.ny.gov',
    },
  ],
  local: [
    { ...NYC, types: ['land'], priceOver: 500_000, charges: [{ percent: '2.625' }] },
    { ...NYC, types: ['land'], charges: [{ percent: '1.425' }] },
    { ...NYC_MULTI, priceOver: 500_000, charges: [{ percent: '1.425' }] },
    { ...NYC_MULTI, charges: [{ percent: '1' }] },
    { ...NYC, priceOver: 500_000, charges: [{ percent: '1.425' }] },
    { ...NYC, charges: [{ percent: '1' }] },
    { ...WESTCHESTER, towns: ['Yonkers'], charges: [{ percent: '1.5' }] },
    { ...WESTCHESTER, towns: ['Peekskill'], charges: [{ percent: '1' }] },
    {
      ...WESTCHESTER,
      towns: ['Mount Vernon'],
      priceOver: 100_000,
      charges: [{ percent: '1', over: 100_000 }],
    },
    { ...NY_COUNTY, counties: ['Erie'], charges: [{ dollars: '2.50', per: 500 }] },
    {
      ...NY_COUNTY,
      counties: ['Columbia', 'Essex', 'Tompkins'],
      charges: [{ dollars: '1', per: 500 }],
    },
    { ...NY_COUNTY, counties: ['Broome'], charges: [{ dollars: '0.50', per: 500 }] },
  ],
};

const FL: StateRates = {
  state: [
    {
      counties: ['Miami-Dade'],
      charges: [{ dollars: '0.60', per: 100 }],
      source: 'Fla. Stat. § 201.02',
    },
    { charges: [{ dollars: '0.70', per: 100 }], source: 'Fla. Stat. § 201.02' },
  ],
  local: [
    {
      counties: ['Miami-Dade'],
      types: ['multi', 'land'],
      charges: [{ dollars: '0.45', per: 100 }],
      source: 'Fla. Stat. § 201.031; Miami-Dade County Code § 29-7',
    },
  ],
};

export const RATES: Readonly<Record<string, StateRates | undefined>> = {
  MA,
  CT,
  RI,
  NH,
  VT,
  ME,
  NY,
  FL,
};
