import type { Refusal } from '@open-house/contract/core/errors';
import { zipIsElsewhere } from '@open-house/contract/listings/endpoints';
import { stateOfZip } from '@open-house/contract/listings/state-of-zip';
import { zipTable } from './zip-table';

/** A few ZIPs reach over a state line. */
// prettier-ignore
const SHARED_ZIPS: Record<string, string[]> = {
  '02861': ['MA', 'RI'], '03579': ['ME', 'NH'], '42223': ['KY', 'TN'], '59221': ['MT', 'ND'],
  '63673': ['IL', 'MO'], '71749': ['AR', 'LA'], '73949': ['OK', 'TX'], '81137': ['CO', 'NM'],
  '84536': ['AZ', 'UT'], '86044': ['AZ', 'UT'], '86515': ['AZ', 'NM'], '88063': ['NM', 'TX'],
  '89439': ['CA', 'NV'], '97635': ['CA', 'OR'],
};

/** The wrong state would bring the wrong disclosures. A ZIP too new to be known passes. */
export function zipMismatch({
  zip,
  state,
}: {
  zip?: string | null;
  state: string;
}): Refusal | null {
  if (!zip || stateOfZip(zip) === state) return null;
  const area = zipTable().lookup(zip);
  if (!area || area.state === state || SHARED_ZIPS[zip]?.includes(state)) return null;
  return zipIsElsewhere(area, state);
}
