import type { Fields } from './reso-records';

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

/** Blank for a null, a list or a nested record. */
export function toCell(value: unknown): string {
  if (typeof value === 'string') return value.trim();
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}
