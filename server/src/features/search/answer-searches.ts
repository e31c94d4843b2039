import type { SearchFilters } from '@open-house/contract/search/filters';
import type { RawBuilder } from 'kysely';
import { batchCalls } from '../../db/batch-calls';
import type { Database } from '../../db/database';
import type { Cursor } from '../../db/paging';
import { prepare } from '../../db/prepare';
import { SerializedPage, type PageText } from '../../db/serialized-page';
import type { Context } from '../../services';
import { askedFrom } from './conditions';
import { weekendOf, type Weekend } from './weekend';

type Answer<Item> = (
  context: Context,
  search: SearchFilters & Cursor,
) => Promise<SerializedPage<Item>>;

/**
 * Searches of one kind differ only in their values, so one prepared statement answers many at once.
 * `pageFor` writes the reply to the row named `asked`.
 */
export function answerSearches<Kind extends object, Item>(
  pageFor: (kind: Kind, weekend: Weekend, db: Database) => RawBuilder<PageText<Item>>,
): (kind: Kind) => Answer<Item> {
  const answers = new Map<string, Answer<Item>>();

  function prepareAnswer(kind: Kind): Answer<Item> {
    const readPages = prepare(({ searches, ...weekend }: Weekend & { searches: string }, db) =>
      db
        .selectFrom(askedFrom(searches).as('asked'))
        .crossJoinLateral(pageFor(kind, weekend, db).as('found'))
        .selectAll('found')
        .$castTo<PageText<Item>>(),
    );
    return batchCalls(async ({ db, now }, searches) => {
      const pages = await readPages(db, { searches: JSON.stringify(searches), ...weekendOf(now) });
      return pages.map((page) => new SerializedPage(page));
    });
  }

  return (kind) => {
    const key = Object.values(kind).join();
    const answer = answers.get(key) ?? prepareAnswer(kind);
    answers.set(key, answer);
    return answer;
  };
}
