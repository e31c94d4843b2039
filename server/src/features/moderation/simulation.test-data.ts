import { listingsApi } from '@open-house/contract/listings/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { adminOf, consumers, has, where } from '../../../test/simulation/facts';

const decide =
  (status, ...from) =>
  ({ rows, pick, as }) => {
    const { id: caseId } = pick(where(rows.moderationCases, { status: from }));
    return as(adminOf(rows))(moderationApi.decide, { caseId, status });
  };

export const commands = {
  reportListing({ rows, pick, as }) {
    const { id: listingId } = pick(where(rows.listings, { isPublic: true }));
    return as(pick(consumers(rows)))(listingsApi.reportAbuse, { listingId, reason: 'scam' });
  },
  hide: decide('hidden', 'open'),
  restore: decide('dismissed', 'hidden'),
};

export const weights = { reportListing: 1, hide: 1, restore: 3 };

export const invariants = {
  'a home that an admin hid is not public': ({ rows }) =>
    where(rows.moderationCases, { status: 'hidden' }).filter(({ subjectId: id }) =>
      has(rows.listings, { id, isPublic: true }),
    ),
};
