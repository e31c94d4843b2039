import type { Client } from '@open-house/contract/clients/endpoints';
import { countOf, dotted, valuesOf } from '@open-house/contract/core/words';

const NOUNS = { visits: 'visit', favorites: 'favorite', likes: 'like', dislikes: 'dislike' };

/** "3 visits · 2 favorites · 1 like" */
export function describeClient(client: Client, figures = valuesOf(NOUNS)): string {
  const counts = figures.map((name) => client[name] > 0 && countOf(client[name], NOUNS[name]));
  return dotted(...counts) || 'Just getting started';
}
