import { object } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

/** What held a visitor back. */
export const TAG_LABELS = {
  price: 'Price',
  layout: 'Layout',
  condition: 'Condition',
  systems: 'Roof and systems',
  location: 'Location',
  parking: 'Parking',
  fees: 'Fees',
};
export type FeedbackTag = keyof typeof TAG_LABELS;

export const FEEDBACK_TAGS = valuesOf(TAG_LABELS);

export const HELD_BACK_TITLE = 'What held them back';

export const tagCounts = object(
  Object.fromEntries(FEEDBACK_TAGS.map((tag) => [tag, reply.number])) as Record<
    FeedbackTag,
    typeof reply.number
  >,
);

/** Those that anyone raised, the most raised first. */
export function rankTags(
  counts: Record<FeedbackTag, number>,
): { tag: FeedbackTag; count: number }[] {
  return FEEDBACK_TAGS.map((tag) => ({ tag, count: counts[tag] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/** "Held back by: price, parking", or nothing. */
export function describeTags(tags?: readonly FeedbackTag[] | null): string {
  const words = (tags ?? []).map((tag) => TAG_LABELS[tag].toLowerCase()).join(', ');
  return words && `Held back by: ${words}`;
}
