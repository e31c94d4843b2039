import {
  MAX_CODE_CHARACTERS,
  MAX_CODES,
  type CodedField,
  type ImportChoices,
  type Meaning,
} from '@open-house/contract/listing-imports/choices';
import type { FileCode } from '@open-house/contract/listing-imports/outcome';
import { foldName } from '../../files/fold-name';

// Only codes that mean the same in every listing service. "CS" is not here: it is "coming soon" in
// one and "closed sale" in another.
// prettier-ignore
const CERTAIN_CODES: { [Field in CodedField]: Partial<Record<Meaning<Field>, string[]>> } = {
  status: {
    active: ['Active', 'For sale', 'New listing', 'Back on market', 'Price changed', 'Price change', 'Extended', 'Reactivated', 'A', 'ACT', 'NEW', 'PCG', 'BOM', 'EXT', 'RAC'],
    under_offer: ['Under offer', 'Active under contract', 'Under contract', 'Under agreement', 'Pending', 'Contingent', 'CTG', 'UAG'],
    closed: ['Closed', 'Sold', 'Closed sale', 'Past sale', 'SLD'],
    draft: ['Draft', 'Coming soon', 'Incomplete', 'Pre on-market', 'CSO'],
    withdrawn: ['Withdrawn', 'Temporarily withdrawn', 'Canceled', 'Cancelled', 'Expired', 'Hold', 'Off market', 'WDN', 'CAN', 'EXP', 'KIL'],
  },
  type: {
    single: ['Single', 'Single family', 'Single family residence', 'Single family residential', 'Single family home', 'Single family detached', 'Detached', 'House', 'Residential', 'Cabin', 'Mobile home', 'Mobile', 'Manufactured', 'Manufactured home', 'Manufactured on land', 'Mobile/manufactured home', 'Mfg/mobile', 'SF', 'SFR', 'MH'],
    condo: ['Condo', 'Condominium', 'Condo/co-op', 'Condo/townhouse', 'Co-op', 'Cooperative', 'Stock cooperative', 'Own your own', 'Townhouse', 'Townhome', 'CC'],
    multi: ['Multi', 'Multi-family', 'Multi-family home', 'Multi-family (2-4 unit)', 'Multi-family (5+ unit)', 'Residential income', 'Duplex', 'Triplex', 'Quadruplex', 'Fourplex', 'Two family', 'Three family', '2 family', '3 family', '4 family', 'MF'],
    land: ['Land', 'Vacant land', 'Unimproved land', 'Lot', 'Lots/land', 'Lots and land', 'Residential lot', 'LD'],
  },
};

const NOT_FOR_SALE_AS_A_HOME = [
  { pattern: /parking/, reason: 'A parking space, not a home.' },
  {
    pattern: /(?<!land|^re)lease(?!hold|dland)|rental|^(for)?rent|^(rn|rnt)$/,
    reason: 'A rental, not a home for sale.',
  },
  { pattern: /commercial|business|boatslip|timeshare/, reason: 'Not a home or land for one.' },
];

// "Co-op for sale" is a co-op.
const keyOf = (field: string, code: string): string =>
  `${field}:${foldName(code).replace(/(?<=.)forsale$/, '')}`;

const CERTAIN_MEANINGS = new Map(
  Object.entries(CERTAIN_CODES).flatMap(([field, meanings]) =>
    Object.entries(meanings).flatMap(([meaning, codes]) =>
      codes.map((code) => [keyOf(field, code), meaning] as const),
    ),
  ),
);

export const certainMeaning = (field: CodedField, code: string): string | undefined =>
  CERTAIN_MEANINGS.get(keyOf(field, code));

export function whyNotAHome(cells: string[]): string | undefined {
  const words = cells.map(foldName);
  return NOT_FOR_SALE_AS_A_HOME.find(({ pattern }) => words.some((word) => pattern.test(word)))
    ?.reason;
}

/** Reads one file's status and type codes, and counts them for the agent to confirm. */
export class CodeBook {
  private readonly chosen: Map<string, string>;
  private readonly met = new Map<string, FileCode>();

  constructor(choices: ImportChoices['codes'] = []) {
    this.chosen = new Map(choices.map((one) => [keyOf(one.field, one.code ?? ''), one.meaning]));
  }

  read<Field extends CodedField>(field: Field, cell: string): Meaning<Field> | undefined {
    const code = [...cell].slice(0, MAX_CODE_CHARACTERS).join('');
    const key = keyOf(field, code);
    const meaning = this.chosen.get(key) ?? CERTAIN_MEANINGS.get(key);
    const entry = this.met.get(key) ?? { field, code, rows: 0, meaning: meaning ?? null };
    entry.rows += 1;
    this.met.set(key, entry);
    return meaning as Meaning<Field> | undefined;
  }

  commonestFirst(): FileCode[] {
    return [...this.met.values()].sort((a, b) => b.rows - a.rows).slice(0, MAX_CODES);
  }
}
