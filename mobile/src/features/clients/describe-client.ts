import type { Client } from '@open-house/contract/clients/endpoints';
import { countOf, dotted } from '@open-house/contract/core/words';

/** "3 visits · 2 favorites · 1 like" */
export function describeClient({ visits, favorites, likes, dislikes }: Client): string {
  const counts = Object.entries({
    visit: visits,
    favorite: favorites,
    like: likes,
    dislike: dislikes,
  });
  return (
    dotted(...counts.map(([noun, count]) => count > 0 && countOf(count, noun))) || 'No visits yet'
  );
}
