import { entryCodesApi } from '@open-house/contract/entry-codes/endpoints';
import { isByLink } from '@open-house/contract/entry-codes/entry-code';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import { listingAgent } from '../listings/access';
import { partOf } from '../parties/parties';
import { readRules } from '../showing-rules/read-rules';
import { attendingAgent, requestManager, requestParty } from '../showings/access';
import { SIGNER } from '../showings/signature';
import { lookAtCode } from './looks';
import { isReleased, releaseCode, withholdCode } from './releases';

export const entryCodes = defineFeature(entryCodesApi, {
  access: { requestParty, attendingAgent, requestManager, listingAgent },
  handlers: {
    async state(context) {
      const { caller, showingRequest: request } = context;
      return {
        hasCode: (await readRules(context, request.listingId)).hasEntryCode,
        isReleased: await isReleased(context, request),
        mayRelease: isByLink(request) && partOf(request, caller, 'manage') !== null,
      };
    },
    look: (context) => lookAtCode(context, context.showingRequest),
    release: releaseCode,
    withhold: withholdCode,
    looks: ({ db, listing, input: { cursor } }) =>
      readPage(
        db
          .selectFrom('entryCodeLooks')
          .select(['id', 'lookedAt', SIGNER.as('agent')])
          .where('listingId', '=', listing.id),
        { by: 'lookedAt', id: 'id', direction: 'desc', cursor },
      ),
  },
});
