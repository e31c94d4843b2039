import { object } from 'yup';
import { instant, REQUIRED } from '../core/fields';
import { formatSpan, later, type Instant } from '../core/time';

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

export const timeSpan = object({
  start: instant.required(REQUIRED),
  end: instant
    .required(REQUIRED)
    .test('order', 'End time must be after start time.', (end, { parent }) => {
      const { start } = parent as { start: unknown };
      return typeof start !== 'string' || end > start;
    }),
});

export function spanFrom(start: Instant, milliseconds: number): Span {
  return { start, end: later(start, milliseconds) };
}

export function isSameSpan(a: Span, b: Span): boolean {
  return a.start === b.start && a.end === b.end;
}

/** "12 Elm Street, Sun, Mar 7 · 1–3 PM" */
export function placeAndTime(home: { address: string; timeZone: string }, span: Span): string {
  return `${home.address}, ${formatSpan(span, home.timeZone)}`;
}

/** Back to back is no overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}
