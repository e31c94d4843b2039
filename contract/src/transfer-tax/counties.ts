import { refusal } from '../core/errors';

// Only the states in which the county changes the tax.
// prettier-ignore
const COUNTIES: Readonly<Record<string, string[] | undefined>> = {
  MA: [
    'Barnstable', 'Berkshire', 'Bristol', 'Dukes', 'Essex', 'Franklin', 'Hampden', 'Hampshire',
    'Middlesex', 'Nantucket', 'Norfolk', 'Plymouth', 'Suffolk', 'Worcester',
  ],
  NY: [
    'Albany', 'Allegany', 'Bronx', 'Broome', 'Cattaraugus', 'Cayuga', 'Chautauqua', 'Chemung',
    'Chenango', 'Clinton', 'Columbia', 'Cortland', 'Delaware', 'Dutchess', 'Erie', 'Essex',
    'Franklin', 'Fulton', 'Genesee', 'Greene', 'Hamilton', 'Herkimer', 'Jefferson', 'Kings', 'Lewis',
    'Livingston', 'Madison', 'Monroe', 'Montgomery', 'Nassau', 'New York', 'Niagara', 'Oneida',
    'Onondaga', 'Ontario', 'Orange', 'Orleans', 'Oswego', 'Otsego', 'Putnam', 'Queens', 'Rensselaer',
    'Richmond', 'Rockland', 'St. Lawrence', 'Saratoga', 'Schenectady', 'Schoharie', 'Schuyler',
    'Seneca', 'Steuben', 'Suffolk', 'Sullivan', 'Tioga', 'Tompkins', 'Ulster', 'Warren', 'Washington',
    'Wayne', 'Westchester', 'Wyoming', 'Yates',
  ],
  FL: [
    'Alachua', 'Baker', 'Bay', 'Bradford', 'Brevard', 'Broward', 'Calhoun', 'Charlotte', 'Citrus',
    'Clay', 'Collier', 'Columbia', 'DeSoto', 'Dixie', 'Duval', 'Escambia', 'Flagler', 'Franklin',
    'Gadsden', 'Gilchrist', 'Glades', 'Gulf', 'Hamilton', 'Hardee', 'Hendry', 'Hernando', 'Highlands',
    'Hillsborough', 'Holmes', 'Indian River', 'Jackson', 'Jefferson', 'Lafayette', 'Lake', 'Lee',
    'Leon', 'Levy', 'Liberty', 'Madison', 'Manatee', 'Marion', 'Martin', 'Miami-Dade', 'Monroe',
    'Nassau', 'Okaloosa', 'Okeechobee', 'Orange', 'Osceola', 'Palm Beach', 'Pasco', 'Pinellas', 'Polk',
    'Putnam', 'St. Johns', 'St. Lucie', 'Santa Rosa', 'Sarasota', 'Seminole', 'Sumter', 'Suwannee',
    'Taylor', 'Union', 'Volusia', 'Wakulla', 'Walton', 'Washington',
  ],
};

interface Clues {
  state: string;
  county: string;
  /** What else people call the county. */
  nicknames?: string[];
  towns?: string[];
  zips: RegExp;
}

/** How to spot a home in a county that has a rate of its own. */
// prettier-ignore
const CLUES: Clues[] = [
  {
    state: 'MA', county: 'Barnstable', zips: /^026|^025(3[2467]|4[0-3]|5[369]|6[1-3]|74)/,
    towns: [
      'Barnstable', 'Bourne', 'Brewster', 'Chatham', 'Dennis', 'Eastham', 'Falmouth', 'Harwich', 'Hyannis',
      'Mashpee', 'Orleans', 'Provincetown', 'Sandwich', 'Truro', 'Wellfleet', 'Yarmouth',
    ],
  },
  { state: 'NY', county: 'Kings', nicknames: ['Brooklyn'], zips: /^112/ },
  { state: 'NY', county: 'Queens', towns: ['Queens'], zips: /^11[1346]|^1100[45]/ },
  { state: 'NY', county: 'Bronx', towns: ['Bronx'], zips: /^104/ },
  { state: 'NY', county: 'Richmond', nicknames: ['Staten Island'], zips: /^103/ },
  { state: 'NY', county: 'New York', nicknames: ['Manhattan'], towns: ['New York', 'New York City', 'NYC'], zips: /^10[0-2]/ },
  { state: 'NY', county: 'Erie', towns: ['Buffalo'], zips: /^142/ },
  { state: 'NY', county: 'Tompkins', towns: ['Ithaca'], zips: /^1485[0-3]/ },
  { state: 'NY', county: 'Broome', towns: ['Binghamton'], zips: /^139/ },
  {
    state: 'FL', county: 'Miami-Dade', nicknames: ['Dade'], zips: /^33[12]|^330(1[0-8]|3[0-59]|5[4-6])/,
    towns: ['Miami', 'Miami Beach', 'Coral Gables', 'Hialeah', 'Homestead'],
  },
];

export const UNKNOWN_COUNTY = refusal(
  422,
  'unknown_county',
  "That isn't a county of this state. Check its spelling.",
);

const fold = (name: string): string =>
  name
    .toLowerCase()
    .replace(/\bsaint\b/, 'st')
    .replace(/\bmount\b/, 'mt')
    .replace(/^(the|(town|city|county) of) | (county|co\.?)$|[^a-z]/g, '');

/** In any letter case and punctuation, with or without "County". */
export const isAmong = (name: string | null | undefined, names: string[] = []): boolean =>
  names.some((known) => fold(known) === fold(name ?? ''));

export const countyMatters = (state: string): boolean => state in COUNTIES;

/** The county's proper name. Null if the state has none by that name. */
export function parseCounty(state: string, typed: string): string | null {
  if (!countyMatters(state)) return typed;
  return (
    COUNTIES[state]?.find((county) => isAmong(typed, [county])) ??
    CLUES.find((clues) => clues.state === state && isAmong(typed, clues.nicknames))?.county ??
    null
  );
}

/** A guess, and only of a county with a rate of its own. */
export function suggestCounty(home: {
  state: string;
  city?: string | null;
  zip?: string | null;
}): string | null {
  const found = CLUES.find(
    ({ state, zips, nicknames = [], towns = [] }) =>
      state === home.state &&
      (zips.test(home.zip ?? '') || isAmong(home.city, [...nicknames, ...towns])),
  );
  return found?.county ?? null;
}
