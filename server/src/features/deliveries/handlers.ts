import { deliveriesApi } from '@open-house/contract/deliveries/endpoints';
import { anyOf } from '../../db/any-of';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { contactOwner } from '../contacts/access';
import { visitsUntied } from '../visits/domain-events';
import { isAboutContact } from './queue';

const MOST_SHOWN = 30;

export const deliveries = defineFeature(deliveriesApi, {
  access: { contactOwner },
  handlers: {
    ofContact: async ({ db, contact }) => ({
      deliveries: await db
        .selectFrom('deliveries')
        .selectAll()
        .where(isAboutContact(contact.id))
        .where('agentId', '=', contact.agentId)
        .orderBy('at', 'desc')
        .orderBy('kind', 'desc')
        .limit(MOST_SHOWN)
        .execute(),
    }),
  },
  subscriptions: [
    on(visitsUntied, ({ db }, { visitIds }) =>
      db.deleteFrom('deliveries').where('visitId', '=', anyOf(visitIds)).execute(),
    ),
  ],
});
