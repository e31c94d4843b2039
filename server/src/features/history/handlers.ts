import { historyApi } from '@open-house/contract/history/endpoints';
import { sql } from 'kysely';
import { consumer } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { ownedVisits } from '../visits/owners';
import { readHistory, type HistoryView } from './read-history';

const OWN_VIEW: HistoryView = { visits: ownedVisits, showsRsvp: sql`true` };

export const history = defineFeature(historyApi, {
  access: { consumer },
  handlers: {
    mine: (context) => readHistory(context, [context.caller.id], OWN_VIEW, context.input),
  },
});
