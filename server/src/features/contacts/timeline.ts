import { MAX_TIMELINE_ENTRIES, type TimelineEntry } from '@open-house/contract/contacts/timeline';
import { DAY, later } from '@open-house/contract/core/time';
import type { Feedback } from '@open-house/contract/feedback/feedback';
import { describeTags } from '@open-house/contract/feedback/tags';
import { describeOpinion, describeScores } from '@open-house/contract/reports/describe';
import { sql } from 'kysely';
import { emit, on, type Subscription } from '../../domain-events';
import type { Context } from '../../services';
import { describeLead, selectLeads, type VisitorLead } from '../leads/visitor-leads';
import { moderatedFeedbackOf } from '../visits/feedback-of';
import { timelineSought, type TimelineSubject } from './domain-events';
import type { ContactRow } from './tables';

/** For a feature that keeps its own record of dealings with a contact. */
export function timelineSource(
  read: (context: Context, subject: TimelineSubject) => Promise<TimelineEntry[]>,
): Subscription {
  return on(timelineSought, async (context, sought) =>
    sought.entries.push(...(await read(context, sought))),
  );
}

/** Gives its id, or nothing for a repeat within a day. Call it inside `changeFolder`. */
export async function addEntry(
  { db, now }: Context,
  contactId: string,
  { kind, title, lines }: Pick<TimelineEntry, 'kind' | 'title' | 'lines'>,
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    insert into contact_entries (contact_id, kind, title, lines, at)
    select ${contactId}, ${kind}, ${title}, ${lines}, ${now}
    where not exists (
      select from contact_entries
      where contact_id = ${contactId} and title = ${title} and lines = ${lines} and at > ${later(now, -DAY)}
    )
    returning id
  `.execute(db);
  return rows[0]?.id;
}

function entriesOf(visit: VisitorLead & { feedback: Feedback | null }): TimelineEntry[] {
  const { address, feedback } = visit;
  const arrival: TimelineEntry = {
    kind: 'visit',
    at: visit.checkedInAt,
    title: `Signed in at ${address}`,
    lines: describeLead(visit),
    route: null,
  };
  if (!feedback) return [arrival];
  const { comment, createdAt: at } = feedback;
  const lines = [
    describeOpinion(feedback),
    describeScores(feedback),
    describeTags(feedback.tags),
    comment && `“${comment}”`,
  ];
  const title = `Left feedback on ${address}`;
  return [{ kind: 'feedback', at, title, lines: lines.filter(Boolean), route: null }, arrival];
}

export async function readTimeline(
  context: Context,
  contact: ContactRow,
): Promise<TimelineEntry[]> {
  const visits = await selectLeads(context, contact.agentId)
    .innerJoin('contactVisits', 'visitId', 'id')
    .selectAll('visitor')
    .select(moderatedFeedbackOf('visitor.id').as('feedback'))
    .where('contactId', '=', contact.id)
    .execute();
  const stored = await context.db
    .selectFrom('contactEntries')
    .selectAll()
    .where('contactId', '=', contact.id)
    .orderBy('at', 'desc')
    .limit(MAX_TIMELINE_ENTRIES)
    .execute();
  const entries: TimelineEntry[] = stored.map((entry) => ({ ...entry, route: null }));
  await emit(context, timelineSought, { contact, visits, entries });
  return [...entries, ...visits.flatMap(entriesOf)]
    .sort((a, b) => b.at.localeCompare(a.at))
    .slice(0, MAX_TIMELINE_ENTRIES);
}
