import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import { sql } from 'kysely';
import { admin, verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { enqueue } from '../../jobs/job';
import { atomically } from '../../services';
import { audit } from '../audit/audit';
import {
  claimByCode,
  followAgents,
  grantClaim,
  readClaim,
  resumeClaim,
  sendClaimCode,
} from './claims';
import { feedStep, feedSync } from './jobs';
import { readFeedState } from './read-state';
import { forgetVersions } from './records';
import { allowHeldRemovals } from './walks';
import { withholdFromNotices } from './withhold';

export const listingFeed = defineFeature(listingFeedApi, {
  access: { admin, verifiedAgent },
  handlers: {
    state: readFeedState,

    sync: (request) =>
      atomically(request, async (context) => {
        const { allowsRemovals } = context.input;
        if (allowsRemovals) await allowHeldRemovals(context);
        // A state may have been opened since they were left out.
        await forgetVersions(context, sql`problem is not null`);
        await enqueue(context, feedSync, { sweeps: true });
        await audit(context, {
          action: allowsRemovals ? "Allowed the feed's removals" : 'Synced the feed',
        });
      }),

    grant: (context) => grantClaim(context, context.input),
    myClaim: readClaim,
    sendClaimCode,
    claim: (context) => claimByCode(context, context.input.code),
  },
  jobs: [feedSync, feedStep, resumeClaim, withholdFromNotices],
  subscriptions: followAgents,
});
