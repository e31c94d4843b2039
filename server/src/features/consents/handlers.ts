import { consentsApi } from '@open-house/contract/consents/endpoints';
import { verifiedAgent } from '../../access/roles';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { memberJoined } from '../teams/domain-events';
import { hashAddress, shareOptOuts, storeOptOut } from './opt-outs';

export const consents = defineFeature(consentsApi, {
  access: { verifiedAgent },
  handlers: {
    optOutOfEmail: (context) =>
      storeOptOut(context, context.caller.id, hashAddress(context.input.email)),
  },
  subscriptions: [on(memberJoined, shareOptOuts)],
});
