import type { EntryKind } from '@open-house/contract/calendar/entry';
import type { Day } from '@open-house/contract/core/days';
import type { Span } from '@open-house/contract/events/span';
import type { HomePlace } from '@open-house/contract/listings/place';
import type { Caller } from '../../access/sessions';
import type { Named } from '../../access/users';
import { emit, on, type Subscription } from '../../domain-events';
import type { Context } from '../../services';
import { entriesSought } from './domain-events';

export const MOST_FROM_A_SOURCE = 2000;

export interface CalendarQuestion {
  /** A buyer, a seller, an assistant or a verified agent. A subscription has no `context.caller`. */
  reader: Pick<Caller, 'id' | 'role'>;
  /** Set for the team's calendar, which holds only the selling side of the team's listings. */
  teamId: string | null;
  /** A source may give a little more than this. */
  span: Span;
}

/** It is copied to other companies' calendars, so it holds no code, no token and no price. */
export interface SourcedEntry {
  /** Stable, and unique among all sources. */
  id: string;
  kind: EntryKind;
  title: string;
  detail?: string | null;
  /** Further lines, for a subscribed calendar, which cannot open `route` by itself. */
  lines?: string[];
  when: Span | Day;
  home: HomePlace | null;
  route: string;
  isTentative?: boolean;
  /** Who must be there for the listing. */
  host?: Named | null;
  /** The reader must be there, and not as its host. */
  isAttending?: boolean;
  /** The ids of other entries that are parts of this one, and so are not shown beside it. */
  covers?: string[];
}

/** The subscription of a feature that has something for people's calendars. */
export function calendarSource(
  find: (context: Context, question: CalendarQuestion) => Promise<SourcedEntry[]>,
): Subscription {
  return on(entriesSought, async (context, { question, entries }) =>
    entries.push(...(await find(context, question))),
  );
}

export async function collectEntries(
  context: Context,
  question: CalendarQuestion,
): Promise<SourcedEntry[]> {
  const entries: SourcedEntry[] = [];
  await emit(context, entriesSought, { question, entries });
  const covered = new Set(entries.flatMap(({ covers = [] }) => covers));
  return entries.filter(({ id }) => !covered.has(id));
}
