import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { HOUR } from '@open-house/contract/core/time';
import type { NotNull, Updateable } from 'kysely';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { verifiedAgent } from '../../access/roles';
import type { Tables } from '../../db/database';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { enqueue } from '../../jobs/job';
import type { Context } from '../../services';
import { runTask } from '../../tasks/run-task';
import { accountDeleted } from '../accounts/domain-events';
import { agentLinked, agentLinksEnded } from '../buyers/domain-events';
import { leadsMoved } from '../leads/domain-events';
import { visitLeftOut, visitRemoved, visitsRecorded, visitsUntied } from '../visits/domain-events';
import { contactOwner } from './access';
import { changeContact, deleteContact, loadContact, updateContact } from './change-folder';
import { keepApart, pageOfDuplicates } from './duplicates';
import { fileClient, removeFiledContacts, unfileClients } from './file-clients';
import { fileReachable, visitorFiling } from './file-visitors';
import { mergeContacts } from './merge-contacts';
import { toColumns } from './person';
import { createContact, personTyped } from './save-contact';
import { BY_NAME, commonTags, selectContacts } from './search';
import { readContactPermissions } from './contact-permissions';
import type { ContactRow } from './tables';
import { contactExport, contactImport } from './tasks';
import { addEntry, readTimeline } from './timeline';
import { forgetVisits, moveFiledVisitors, unfileVisit } from './unfile-visitors';

const IMPORTS: RateLimit = { name: 'contact-import', tries: 200, per: HOUR };

function edit(
  request: Context & { contact: ContactRow },
  changesTo: (contact: ContactRow) => Updateable<Tables['contacts']>,
): Promise<ContactRow> {
  return changeContact(request, (context) =>
    updateContact(context, context.contact.id, { ...changesTo(context.contact), isEdited: true }),
  );
}

export const contacts = defineFeature(contactsApi, {
  access: { verifiedAgent, contactOwner },
  handlers: {
    list: (context) =>
      readPage(selectContacts(context, context.input), {
        ...BY_NAME,
        cursor: context.input.cursor,
      }),

    tags: async (context) => ({ tags: await commonTags(context) }),

    exportAll: (context) => runTask(context, contactExport, {}),

    async importFile(context) {
      await rateLimit(context, IMPORTS, context.caller.id);
      return runTask(context, contactImport, { file: context.file, ...context.input });
    },

    create: (context) => createContact(context, context.input),

    get: async (context) => ({
      ...context.contact,
      ...(await readContactPermissions(context, context.contact)),
    }),

    update: (context) => edit(context, (saved) => toColumns(personTyped(context.input, saved))),

    timeline: async (context) => ({ entries: await readTimeline(context, context.contact) }),

    nextSteps({ db, caller, input: { until, cursor } }) {
      const due = db
        .selectFrom('contacts')
        .select(['id', 'name', 'nextStep', 'nextStepOn'])
        .where('agentId', '=', caller.id)
        .where('nextStepOn', '<=', until ?? 'infinity')
        .$narrowType<{ nextStep: NotNull; nextStepOn: NotNull }>();
      return readPage(due, {
        by: 'nextStepOn',
        keyType: 'day',
        id: 'id',
        direction: 'asc',
        cursor,
      });
    },

    async planStep(context) {
      const { nextStep, nextStepOn } = context.input;
      await edit(context, () => ({ nextStep, nextStepOn }));
    },

    clearStep: (request) =>
      changeContact(request, async (context) => {
        const { id, nextStep } = context.contact;
        await updateContact(context, id, { nextStep: null, nextStepOn: null });
        if (nextStep && context.input.isDone)
          await addEntry(context, id, { kind: 'step', title: `Done: ${nextStep}`, lines: [] });
      }),

    async markRepresented(context) {
      await edit(context, () => ({ hasAgent: context.input.hasAgent }));
    },

    duplicates: (context) => pageOfDuplicates(context, context.input),

    keepApart: (request) =>
      changeContact(request, async (context) => {
        const other = await loadContact(context, context.caller.id, context.input.otherId);
        await keepApart(context, context.contact.id, other.id);
      }),

    merge: (request) =>
      changeContact(request, async (context) => {
        const other = await loadContact(context, context.caller.id, context.input.otherId);
        return mergeContacts(context, context.contact, other);
      }),

    remove: (request) =>
      changeContact(request, (context) => deleteContact(context, context.contact.id)),
  },
  jobs: [visitorFiling],
  tasks: [contactImport, contactExport],
  subscriptions: [
    on(visitsRecorded, (context, { visits }) => fileReachable(context, visits)),
    on(visitRemoved, (context, { visitId }) => unfileVisit(context, visitId, 'removed')),
    on(visitLeftOut, (context, { visitId, leftOut }) =>
      leftOut
        ? unfileVisit(context, visitId, 'left_out')
        : enqueue(context, visitorFiling, { visitId }),
    ),
    on(visitsUntied, (context, { visitIds }) => forgetVisits(context, visitIds)),
    on(leadsMoved, moveFiledVisitors),
    on(agentLinked, fileClient),
    on(agentLinksEnded, unfileClients),
    on(accountDeleted, (context, { user }) => removeFiledContacts(context, { accountId: user.id })),
  ],
});
