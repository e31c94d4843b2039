import { parseState } from '../core/states';
import type { SearchFilters } from './filters';

export type Place = Required<Pick<SearchFilters, 'city' | 'state' | 'zip'>>;

export const ANYWHERE: Place = { city: null, state: null, zip: null };
const MOST_WORDS_IN_A_STATE = 2;

/**
 * Reads a search box: "02139", "portland", "Portland, ME", "portland maine" or "Vermont". Only the
 * served states count as states, since Port Washington is a town in New York.
 */
export function parsePlace(typed: string, servedStates: readonly string[]): Place {
  const zip = /^\s*(\d+)\s*$/.exec(typed)?.[1] ?? /\b(\d{5})(?:[- ]\d{4})?\s*$/.exec(typed)?.[1];
  if (zip) return { ...ANYWHERE, zip };

  const words = typed.split(/[\s,]+/).filter(Boolean);
  for (let count = MOST_WORDS_IN_A_STATE; count > 0; count -= 1) {
    const state = parseState(words.slice(-count).join(' '));
    if (state && servedStates.includes(state))
      return { ...ANYWHERE, state, city: words.slice(0, -count).join(' ') || null };
  }
  return { ...ANYWHERE, city: words.join(' ') || null };
}
