import type { VisitorKind } from '@open-house/contract/visits/party';
import { emit } from '../../domain-events';
import { enqueueEach, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { visitorLeads, type VisitorLead } from '../leads/visitor-leads';
import { lockVisit } from '../visits/lock-visit';
import type { VisitRow } from '../visits/tables';
import { changeFolder, filePerson } from './change-folder';
import { visitorFiled } from './domain-events';
import {
  findContactOfAccount,
  findContactOfEarlierVisit,
  findContactOfVisit,
} from './find-contact';
import { findNamesakes } from './known-people';
import { addressesGiven, addressesOf, toPerson, type Person } from './person';

const TAGS: Record<VisitorKind, string> = {
  buyer: 'Visitor',
  neighbor: 'Neighbor',
  agent: 'Agent',
  agent_with_clients: 'Agent',
};

export const personOf = (lead: VisitorLead): Person => ({
  name: lead.name,
  ...addressesGiven(lead),
  tags: lead.hasHomeToSell ? [TAGS[lead.kind], 'Home to sell'] : [TAGS[lead.kind]],
  notes: `Visited ${lead.address}`,
});

async function linkToContact(context: Context, lead: VisitorLead): Promise<void> {
  const { id: visitId, agentId, buyerId } = lead;
  const person = personOf(lead);
  const known =
    (await findContactOfAccount(context, agentId, buyerId)) ??
    (await findNamesakes(context, agentId, person))[0] ??
    (await findContactOfEarlierVisit(context, lead));
  const had = known ? addressesOf(toPerson(known)) : [];
  const brought = addressesOf(person).filter((address) => !had.includes(address));
  const { id: contactId } = await filePerson(context, { agentId, source: 'visit' }, person, known);
  await context.db.insertInto('contactVisits').values({ visitId, contactId, brought }).execute();
}

export function fileVisitor(request: Context, lead: VisitorLead): Promise<void> {
  return changeFolder(request, lead.agentId, async (context) => {
    if (!(await findContactOfVisit(context, lead.id))) await linkToContact(context, lead);
    await emit(context, visitorFiled, lead);
  });
}

/** A job, so that a sign-in never waits for the folder or fails with it. */
export const visitorFiling: Job<{ visitId: string }> = {
  name: 'file-visitor',
  run: (job, { visitId }) =>
    atomically(job, async (context) => {
      await lockVisit(context, visitId);
      const lead = await context.db
        .selectFrom(visitorLeads.as('visitor'))
        .selectAll()
        .where('id', '=', visitId)
        .executeTakeFirst();
      if (lead) await fileVisitor(context, lead);
    }),
};

/** It makes no query unless one of them can be reached. */
export function fileReachable(context: Context, visits: VisitRow[]): Promise<void> {
  const reachable = visits.filter(({ phone, email }) => phone ?? email);
  return enqueueEach(
    context,
    visitorFiling,
    reachable.map(({ id }) => ({ visitId: id })),
  );
}
