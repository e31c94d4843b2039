import { NOT_FOUND, refuse, type Refusal } from '@open-house/contract/core/errors';
import {
  AWAITS_ANSWER,
  LEFT_THREAD,
  THREAD_CLOSED,
  VISITOR_HAS_AGENT,
} from '@open-house/contract/messages/thread';
import { sql, type SelectQueryBuilder } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { Database, Tables } from '../../db/database';
import { lookUp } from '../../db/look-up';
import { nestedRow } from '../../db/nested';
import type { Context } from '../../services';
import { isWithheld } from '../listings/withheld';
import { labelOf, type Labelled } from '../visits/attendees';
import { findHost, membersOf, SIDES, type Member, type VisitKey } from './members';
import type { Reader, ThreadRow } from './tables';

export interface LoadedThread extends ThreadRow {
  sides: Member[][];
  address: string | null;
  isHomeWithheld: boolean;
  visit: (VisitKey & Labelled & { represented: boolean }) | null;
}

/** A thread as one person stands in it now. */
export interface Conversation extends Reader {
  thread: LoadedThread;
  isVisitor: boolean;
  isMember: boolean;
  /** Who else gets what this person writes. */
  others: Member[];
}

export const routeOf = (threadId: string): string => `/threads/${threadId}`;

export function selectThreads(db: Database): SelectQueryBuilder<Tables, 'threads', LoadedThread> {
  return db
    .selectFrom('threads')
    .selectAll('threads')
    .select([
      SIDES.as('sides'),
      sql<string | null>`(select address from listings where id = threads.listing_id)`.as(
        'address',
      ),
      isWithheld('threads.listingId').as('isHomeWithheld'),
      nestedRow<LoadedThread['visit']>(sql`
        select visits.id, event_id, represented, anon_code, guest_name,
          buyer.display_name as buyer_name
        from visits left join users buyer on buyer.id = visits.buyer_id where visits.id = threads.visit_id
      `).as('visit'),
    ]);
}

const findThread = lookUp((wanted, db) => selectThreads(db).where('threads.id', '=', wanted));

export async function loadThread(context: Context, threadId: string): Promise<LoadedThread> {
  return (await findThread(context, threadId)) ?? refuse(NOT_FOUND);
}

async function sidesFor(
  context: Context,
  { visit, hostId, sides }: LoadedThread,
  personId: string,
): Promise<Member[][]> {
  if (!visit) return sides;
  const host = await findHost(context, visit, [hostId, personId]);
  return [host ? [host] : [], [{ id: visit.id, name: labelOf(visit) }]];
}

/** Nobody, unless this person is on one side and someone is on the other. */
export function othersAmong(sides: Member[][], personId: string): Member[] {
  const members = membersOf(sides);
  const isOpen = sides.every((side) => side.length > 0) && idsOf(members).includes(personId);
  return isOpen ? members.filter(({ id }) => id !== personId) : [];
}

export async function conversationOf(
  context: Context,
  thread: LoadedThread,
  personId: string,
): Promise<Conversation> {
  const sides = await sidesFor(context, thread, personId);
  return {
    thread,
    threadId: thread.id,
    personId,
    isVisitor: personId === thread.visitId,
    isMember: idsOf(sides.flat()).includes(personId),
    others: othersAmong(sides, personId),
  };
}

export async function loadConversation(context: Context, reader: Reader): Promise<Conversation> {
  return conversationOf(context, await loadThread(context, reader.threadId), reader.personId);
}

/** For a host it turns only on what was said at the door and in this thread. */
export function whyClosed({ thread, isVisitor, isMember, others }: Conversation): Refusal | null {
  if (!isMember) return LEFT_THREAD;
  if (others.length === 0) return THREAD_CLOSED;
  if (!thread.visit || isVisitor) return null;
  if (thread.visit.represented) return VISITOR_HAS_AGENT;
  return thread.stage === 'greeted' ? AWAITS_ANSWER : null;
}
