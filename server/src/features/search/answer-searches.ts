import { sql, type RawBuilder } from 'kysely';
import { batchCalls } from '../../db/batch-calls';
import type { Database } from '../../db/database';
import { prepare } from '../../db/prepare';
import { SerializedPage, type PageText } from '../../db/serialized-page';
import type { Context } from '../../services';
import { askedAlone, askedFrom, type Asked } from './asked';
import type { Shape } from './matching-homes';
import { weekendOf, type Weekend } from './weekend';

type Answer<Item> = (context: Context, search: Asked) => Promise<SerializedPage<Item>>;

/** `pageFor` writes the reply to the row named `asked`. */
export function answerSearches<Kind extends Shape, Item>(
  pageFor: (kind: Kind, weekend: Weekend, db: Database) => RawBuilder<PageText<Item>>,
): (kind: Kind) => Answer<Item> {
  type Page = RawBuilder<PageText<Item>>;
  const answers = new Map<string, Answer<Item>>();
  const pagesOf = (asked: RawBuilder<unknown>, page: Page): Page =>
    sql`select found.* from ${asked} asked, lateral ${page} found`;

  /** Searches that start from one index differ only in their values, so many share a statement. */
  function inOnePlan(kind: Kind): Answer<Item> {
    const readPages = prepare(({ searches, ...weekend }: Weekend & { searches: string }, db) =>
      pagesOf(askedFrom(searches), pageFor(kind, weekend, db)),
    );
    return batchCalls(async ({ db, now }, searches) => {
      const pages = await readPages(db, { searches: JSON.stringify(searches), ...weekendOf(now) });
      return pages.map((page) => new SerializedPage(page));
    });
  }

  /** With nowhere to start from, the best index depends on how rare the values are. */
  function plannedEachTime(kind: Kind): Answer<Item> {
    return async ({ db, now }, search) => {
      const { rows } = await pagesOf(askedAlone(search), pageFor(kind, weekendOf(now), db)).execute(
        db,
      );
      return new SerializedPage(rows[0] as PageText<Item>);
    };
  }

  return (kind) => {
    if (kind.start === 'everywhere') return plannedEachTime(kind);
    const key = Object.values(kind).join();
    const answer = answers.get(key) ?? inOnePlan(kind);
    answers.set(key, answer);
    return answer;
  };
}
