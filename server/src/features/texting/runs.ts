import { refuseField } from '@open-house/contract/core/errors';
import type { Page } from '@open-house/contract/core/reply';
import { eventStatusAt } from '@open-house/contract/events/event';
import { TEXT_BLOCKS } from '@open-house/contract/texting/consent';
import type { RunPlan } from '@open-house/contract/texting/endpoints';
import { findUnfilled } from '@open-house/contract/texting/message';
import {
  CANNOT_BE_TEXTED,
  fillingsFor,
  isDue,
  NOTHING_TO_FILL,
  oncePerPerson,
  type Recipient,
  type TextFacts,
  type TextRun,
  type Turn,
  type UnfinishedRun,
} from '@open-house/contract/texting/run';
import type { SignedIn } from '../../access/roles';
import { findCreated } from '../../db/find-created';
import { readPage } from '../../db/paging';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { RunGrant } from './access';
import { readRecipients } from './recipients';
import { factsOf, loadSubject, type SubjectContext } from './subject';

function requireReady(person: Recipient, text: string, facts: TextFacts): void {
  if (person.block) {
    const message = `${person.name} can't be texted. ${TEXT_BLOCKS[person.block]}.`;
    refuseField('recipientIds', { ...CANNOT_BE_TEXTED, message });
  }
  const unfilled = findUnfilled(text, fillingsFor(facts, person));
  if (unfilled) {
    const message = `There is no ${unfilled} for ${person.name}. ${NOTHING_TO_FILL.message}`;
    refuseField('message', { ...NOTHING_TO_FILL, message });
  }
}

export async function startRun(
  request: SubjectContext,
  subjectId: string,
  { id: runId, kind, message, recipientIds }: RunPlan,
): Promise<{ id: string }> {
  const chosen = await readRecipients(request, recipientIds);
  if (chosen.length < recipientIds.length) refuseField('recipientIds', CANNOT_BE_TEXTED);
  const facts = await factsOf(request);
  for (const person of chosen) requireReady(person, message, facts);

  return atomically(request, async (context) => {
    const { db, now, caller, listing } = context;
    const earlier = await findCreated(context, 'textRuns', runId, { agentId: caller.id });
    if (earlier) return earlier;
    const run = await db
      .insertInto('textRuns')
      .values({
        id: runId,
        agentId: caller.id,
        listingId: listing.id,
        subjectId,
        kind,
        message,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const turns = oncePerPerson(chosen).map(({ id, audience }, position) => ({
      runId: run.id,
      position,
      ...(audience === 'visitors' ? { visitId: id } : { contactId: id }),
    }));
    await db.insertInto('textTurns').values(turns).execute();
    await announce(context, 'texting', [caller.id]);
    return run;
  });
}

export async function readRun(request: Context & RunGrant): Promise<TextRun> {
  const { db, run } = request;
  const context = { ...request, ...(await loadSubject(request, run.subjectId)) };
  const turns = await db
    .selectFrom('textTurns')
    .select(['recipientId', 'state'])
    .where('runId', '=', run.id)
    .orderBy('position')
    .execute();
  // Merged contacts have two turns, of which one that was taken counts.
  const taken = turns.filter(({ state }) => state !== 'waiting');
  const states = new Map(
    [...turns, ...taken].map(({ recipientId, state }) => [recipientId, state]),
  );
  const people = await readRecipients(context, [...states.keys()]);
  const status = context.event && eventStatusAt(context.event, context.now);
  const isTooLate = run.kind === 'invitation' && (status === 'ended' || status === 'cancelled');

  function toTurn(person: Recipient): Turn {
    const state = states.get(person.id) ?? 'waiting';
    return {
      ...person,
      state,
      block: isTooLate && state === 'waiting' ? 'too_late' : person.block,
    };
  }

  return {
    ...run,
    listing: context.listing,
    facts: await factsOf(context),
    turns: people.map(toTurn),
  };
}

export async function pageOfUnfinished(
  context: Context & SignedIn,
  cursor?: string | null,
): Promise<Page<UnfinishedRun>> {
  const { db, caller } = context;
  const runs = db
    .selectFrom('textRuns')
    .selectAll()
    .where('agentId', '=', caller.id)
    .where('id', 'in', db.selectFrom('textTurns').select('runId').where('state', '=', 'waiting'));
  const page = await readPage(runs, { by: 'createdAt', id: 'id', direction: 'desc', cursor });
  const items: UnfinishedRun[] = [];
  // Each is read whole, since someone who still waits may have opted out or taken an agent.
  for (const run of page.items) {
    const { id, kind, listing, turns } = await readRun({ ...context, run });
    const waiting = turns.filter(isDue).length;
    if (waiting > 0) items.push({ id, kind, listing, waiting });
  }
  return { ...page, items };
}
