import {
  NUMBER_ON_FILE,
  splitTags,
  type ContactInput,
} from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { NOT_FOUND, refuse, refuseField } from '@open-house/contract/core/errors';
import { HOUR } from '@open-house/contract/core/time';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { verifiedAgent } from '../../access/roles';
import { violates } from '../../db/database';
import { findCreated } from '../../db/find-created';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { readTextPermission } from '../consents/text-permission';
import { leadsMoved } from '../leads/domain-events';
import { visitRemoved, visitsRecorded, visitsUntied } from '../visits/domain-events';
import { contactOwner } from './access';
import { changeFolder } from './file-contacts';
import {
  fileConsenting,
  moveFiledVisitors,
  refileFromOtherVisits,
  unfileVisitors,
  visitorFiling,
} from './file-visitors';
import { keepEditedContacts } from './keep-edited-contacts';
import { BY_NAME, commonTags, selectContacts } from './search';
import { withSearchKeys } from './search-keys';
import type { ContactDetails } from './tables';
import { contactExport, contactImport } from './tasks';

const IMPORTS: RateLimit = { name: 'contact-import', tries: 200, per: HOUR };

function detailsOf({
  name,
  phone = null,
  email = null,
  tags = [],
  notes,
}: ContactInput): ContactDetails {
  return { name, phone, email, tags: splitTags(tags.join()), notes: notes ?? '' };
}

function refuseIfNumberOnFile(error: unknown): never {
  if (violates(error, 'one_contact_per_number')) refuseField('phone', NUMBER_ON_FILE);
  throw error;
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

    create: (request) =>
      changeFolder(request, request.caller.id, async (context) => {
        const { db, now, caller, input } = context;
        const earlier = await findCreated(context, 'contacts', input.id, { agentId: caller.id });
        if (earlier) return earlier;
        return db
          .insertInto('contacts')
          .values({
            id: input.id,
            ...withSearchKeys(detailsOf(input)),
            agentId: caller.id,
            source: 'manual',
            createdAt: now,
          })
          .returningAll()
          .executeTakeFirstOrThrow();
      }).catch(refuseIfNumberOnFile),

    get: async (context) => ({
      ...context.contact,
      texting: await readTextPermission(context, context.contact.phone),
    }),

    async update(request) {
      const updated = await changeFolder(request, request.caller.id, ({ db, contact, input }) =>
        db
          .updateTable('contacts')
          .set(withSearchKeys(detailsOf(input)))
          .where('id', '=', contact.id)
          .returningAll()
          .executeTakeFirst(),
      ).catch(refuseIfNumberOnFile);
      return updated ?? refuse(NOT_FOUND);
    },

    async remove(request) {
      await changeFolder(request, request.caller.id, ({ db, contact }) =>
        db.deleteFrom('contacts').where('id', '=', contact.id).execute(),
      );
    },
  },
  jobs: [visitorFiling],
  tasks: [contactImport, contactExport],
  subscriptions: [
    on(visitsRecorded, (context, { visits }) => fileConsenting(context, visits)),
    on(visitRemoved, async (context, { visitId }) => {
      await refileFromOtherVisits(context, [visitId]);
      await keepEditedContacts(context, visitId);
    }),
    on(leadsMoved, moveFiledVisitors),
    on(visitsUntied, (context, { visitIds }) => unfileVisitors(context, visitIds)),
  ],
});
