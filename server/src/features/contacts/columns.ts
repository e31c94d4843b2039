import { valuesOf } from '@open-house/contract/core/words';
import { foldName } from '../../files/fold-name';

const WHICH =
  '(primary|main|second|secondary|third|alt|alternate|home|personal|business|work|office|other|car|companymain|contact)?';

/** Folded headings, as Google (old and new), Outlook, CRMs and our own export spell them. */
const FIELDS = {
  name: /^(full|display|contact|client)?name$/,
  first: /^(first|given)(name)?$/,
  middle: /^(middle|additional)name$/,
  last: /^(last|lastname|familyname|surname)$/,
  nickname: /^nickname$/,
  company: /^(company|organi[sz]ation1?)(name)?$/,
  mobile: /^(mobile|cell)(phone)?(number|no)?\d*$/,
  phone: new RegExp(`^${WHICH}(phones?|telephone|tel)(number|no)?\\d*(value)?$`),
  extension: /^(phone)?(ext|extension)$/,
  email: new RegExp(`^${WHICH}emails?\\d*(address|value)?\\d*$`),
  groups: /^((hash)?tags?|labels?|categor(y|ies)|groups?|groupmembership)$/,
  notes: /^((agent)?notes?|comments?|remarks|background)$/,
  textConsent: /^textconsent$/,
  emailConsent: /^emailconsent$/,
};
export type Field = keyof typeof FIELDS;

const RELATIVE = /^(relationship\d*|spouse|partner)/;

export interface Column {
  field: Field;
  /** Set when it tells of a second person in the row, such as a spouse. */
  relative?: string;
  index: number;
  /** The column that says which kind of number or address this one holds, or -1. */
  labelAt: number;
}

export function readHeading(heading: string): Pick<Column, 'field' | 'relative'> | undefined {
  const folded = foldName(heading);
  const [relative] = RELATIVE.exec(folded) ?? [];
  const rest = relative ? folded.slice(relative.length) || 'name' : folded;
  const field = valuesOf(FIELDS).find((name) => FIELDS[name].test(rest));
  return field && { field, relative };
}

export function matchColumns(header: string[]): Column[] {
  const folded = header.map(foldName);
  return folded.flatMap((heading, index) => {
    const meaning = readHeading(heading);
    const stem = heading.replace(/value$/, '');
    const labelAt = folded.findIndex(
      (other) => other === `${stem}label` || other === `${stem}type`,
    );
    return meaning ? { ...meaning, index, labelAt } : [];
  });
}
