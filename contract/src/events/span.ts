import { object } from 'yup';
import { instant, REQUIRED } from '../core/fields';
import { reply } from '../core/reply';
import { formatSpan, HOUR, later, millisecondsBetween, type Instant } from '../core/time';

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

export const spanReply = object({ start: reply.text, end: reply.text });

const end = instant
  .required(REQUIRED)
  .test('order', 'End time must be after start time.', (value, { parent }) => {
    const { start } = parent as { start: unknown };
    return typeof start !== 'string' || value > start;
  });

export const timeSpan = object({ start: instant.required(REQUIRED), end });

const MAX_EVENT_HOURS = 24;

/** The times of an open house or a showing. */
export const eventSpan = timeSpan.shape({
  end: end.test(
    'length',
    `An event can last at most ${MAX_EVENT_HOURS} hours.`,
    (value, { parent }) => {
      const { start } = parent as { start: Instant };
      // Negated, so that a missing or unreadable time is left to its own message.
      return !(millisecondsBetween(start, value) > MAX_EVENT_HOURS * HOUR);
    },
  ),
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

export function isWithin(inner: Span, outer: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}
