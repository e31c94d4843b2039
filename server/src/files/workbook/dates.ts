// A date in a sheet is a count of days, which only the cell's style tells from any other number.
import { DAY } from '@open-house/contract/core/time';
import type { Part } from './archive';

const BUILT_IN_DATE_FORMAT = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const LITERALS_AND_CONDITIONS = /"[^"]*"|\[[^[\]]*]|[\\_*]./g;

const showsDate = (format: string): boolean =>
  /[ymdhs]/i.test(format.replace(LITERALS_AND_CONDITIONS, ''));

/** For each style, by its number, whether it shows a date or a time. */
export async function readDateStyles(part?: Part): Promise<boolean[]> {
  const ownFormats = new Map<string, boolean>();
  let formatIds: string[] = [];
  for await (const { name, children } of part?.elements('numFmts', 'cellXfs') ?? []) {
    const items = children.map(({ attributes }) => attributes);
    if (name === 'cellXfs') formatIds = items.map(({ numFmtId = '' }) => numFmtId);
    else
      for (const { numFmtId = '', formatCode = '' } of items)
        ownFormats.set(numFmtId, showsDate(formatCode));
  }
  return formatIds.map((id) => ownFormats.get(id) ?? BUILT_IN_DATE_FORMAT.test(id));
}

/** Like 2037-03-08T13:10:00, since a sheet's dates have no zone. */
export function formatDays(days: number, countsFrom1904: boolean): string {
  const dayZero = countsFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  // A fraction of a day can fall just short of its second.
  return new Date(dayZero + days * DAY + 500).toJSON()?.slice(0, 19) ?? '';
}
