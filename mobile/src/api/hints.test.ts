import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { ApiError, SERVER_FAULT } from '@open-house/contract/core/errors';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { historyApi } from '@open-house/contract/history/endpoints';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { followHint } from './hints';
import { createQueryClient, isOutOfDate } from './query-cache';
import { pagedReadOptions, readOptions } from './read-options';

describe('which reads a hint refetches', () => {
  const READS = {
    'home A': [listingDetailsApi.get, { listingId: 'A' }, { id: 'A', coverPhotoId: null }],
    'home B': [listingDetailsApi.get, { listingId: 'B' }, { id: 'B', coverPhotoId: null }],
    'event A': [eventsApi.get, { eventId: 'a' }, { id: 'a', listingId: 'A' }],
    'event B': [eventsApi.get, { eventId: 'b' }, { id: 'b', listingId: 'B' }],
    'closing A': [closingsApi.get, { closingId: 'c' }, { id: 'c', listing: { id: 'A' } }],
    'closing B': [closingsApi.get, { closingId: 'd' }, { id: 'd', listing: { id: 'B' } }],
    'attendees A': [visitsApi.attendees, { eventId: 'a' }, { items: [] }],
    'attendees B': [visitsApi.attendees, { eventId: 'b' }, { items: [] }],
    'attendees of an unread event': [visitsApi.attendees, { eventId: 'z' }, { items: [] }],
    'clashes B': [calendarApi.clashes, { listingId: 'B' }, { clashes: [] }],
    'own listings': [listingsApi.mine, {}, { items: [] }],
  };

  test.each([
    ['listings', 'A', ['home A', 'event A', 'closing A', 'own listings']],
    ['events', 'A', ['home A', 'event A', 'clashes B', 'own listings']],
    ['visits', 'A', ['attendees A', 'attendees of an unread event', 'own listings']],
    ['closings', 'B', ['closing B']],
    ['closings', undefined, ['closing A', 'closing B']],
    ['clients', 'no listing', ['closing A', 'closing B']],
  ])('%s, for %s', async (topic, id, expected) => {
    const queryClient = createQueryClient();
    const fetched = [];
    for (const [name, [endpoint, args, reply]] of Object.entries(READS)) {
      const options = readOptions(async () => fetched.push(name) && reply, endpoint, args);
      new QueryObserver(queryClient, options).subscribe(() => {});
      await queryClient.fetchQuery(options);
    }
    fetched.length = 0;

    await followHint(queryClient, { topic, id });
    expect(fetched).toEqual(expected);
  });
});

describe('a paged list', () => {
  const PAGE_SIZE = 3;
  const row = (key, listingId = `home ${key}`) => ({ id: `row ${key}`, key, listingId });
  const manyRows = () => Array.from({ length: 20 }, (_, index) => row(10 * (index + 1)));

  /** Loads five pages from rows that are paged by key, as the server's are. */
  async function scrolledList(rows, endpoint = historyApi.mine) {
    const queryClient = createQueryClient();
    const sorted = () => rows.toSorted((a, b) => a.key - b.key);
    const call = vi.fn(async (_, { cursor }) => {
      const rest = sorted().filter(({ key }) => cursor === null || key > Number(cursor));
      const items = structuredClone(rest.slice(0, PAGE_SIZE));
      return { items, nextCursor: rest.length > PAGE_SIZE ? String(items.at(-1).key) : null };
    });
    const observer = new InfiniteQueryObserver(queryClient, pagedReadOptions(call, endpoint, {}));
    observer.subscribe(() => {});
    for (let page = 0; page < 5; page++) await observer.fetchNextPage();
    call.mockClear();
    return {
      call,
      observer,
      hint: (id) => followHint(queryClient, { topic: 'visits', id }),
      cursorsRead: () => call.mock.calls.map(([, { cursor }]) => cursor),
      async expectWholeToTheEnd() {
        while (observer.getCurrentResult().hasNextPage) await observer.fetchNextPage();
        const { pages } = observer.getCurrentResult().data;
        expect(pages.flatMap(({ items }) => items)).toEqual(sorted());
      },
    };
  }

  test('reads only its first page and the one that holds the listing', async () => {
    const rows = manyRows();
    const list = await scrolledList(rows);
    rows[10].note = 'changed';
    await list.hint('home 110');
    expect(list.cursorsRead()).toEqual([null, '90']);
    await list.expectWholeToTheEnd();
  });

  test('reads one page for each new row on top, and keeps the rows that are pushed off it', async () => {
    const rows = manyRows();
    const list = await scrolledList(rows);
    for (const key of [9, 8, 7, 6]) {
      rows.push(row(key));
      await list.hint(`home ${key}`);
    }
    expect(list.cursorsRead()).toEqual([null, null, null, null]);
    await list.expectWholeToTheEnd();
  });

  test('is read whole if its rows name no listing', async () => {
    const rows = manyRows().map(({ id, key }) => ({ id, key }));
    const list = await scrolledList(rows, contactsApi.list);
    rows[10].visits = 2;
    await list.hint('any home');
    await list.expectWholeToTheEnd();
  });

  test('misses no hint that comes while a page is on its way, nor a page that loads meanwhile', async () => {
    for (const scrollsOn of [false, true]) {
      const rows = manyRows();
      const list = await scrolledList(rows);
      list.call.mockImplementationOnce(async (...request) => {
        const page = await list.call(...request);
        rows[0].note = 'changed second';
        await list.hint('home 10');
        if (scrollsOn) await list.observer.fetchNextPage();
        return page;
      });
      rows[10].note = 'changed first';
      await list.hint('home 110');
      expect(list.observer.getCurrentResult().data.pages).toHaveLength(scrollsOn ? 6 : 5);
      await list.expectWholeToTheEnd();
    }
  });

  test('is out of date after a hint that it could not follow, and makes that up at the next', async () => {
    const rows = manyRows();
    const list = await scrolledList(rows);
    rows[10].note = 'changed';
    await list.call.withImplementation(
      () => Promise.reject(new ApiError(SERVER_FAULT)),
      () => list.hint('home 110'),
    );
    expect(isOutOfDate(list.observer.getCurrentQuery())).toBe(true);
    await list.hint('home 10');
    await list.expectWholeToTheEnd();
  });

  test('skips and doubles no row, however rows are edited, moved, removed or put on top', () => {
    const change = fc.record({
      kind: fc.constantFrom('edit', 'move', 'remove', 'add'),
      pick: fc.nat(),
      to: fc.integer({ min: 0, max: 220 }),
    });
    return fc.assert(
      fc.asyncProperty(fc.array(change, { maxLength: 8 }), async (changes) => {
        const rows = manyRows().map(({ key }) => row(key, `home ${key % 130}`));
        const list = await scrolledList(rows);
        for (const [step, { kind, pick, to }] of changes.entries()) {
          const shown = list.observer.getCurrentResult().data.pages.flatMap(({ items }) => items);
          const index = rows.findIndex(({ id }) => id === shown[pick % shown.length].id);
          const { listingId } = rows[index];
          if (kind === 'edit') rows[index].note = step;
          if (kind === 'move') rows[index].key = to + (step + 1) / 10;
          if (kind === 'remove') rows.splice(index, 1);
          if (kind === 'add') rows.push(row(-1 - step, listingId));
          await list.hint(listingId);
        }
        await list.expectWholeToTheEnd();
      }),
    );
  });
});
