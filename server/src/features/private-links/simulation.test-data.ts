import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import { verifiedAgents, where } from '../../../test/simulation/facts';

export const commands = {
  revoke({ rows, pick, as }) {
    const shared = where(rows.privateLinks, { issuerId: verifiedAgents(rows), revokedAt: null });
    const { id: linkId, issuerId } = pick(shared);
    return as(issuerId)(privateLinksApi.revoke, { linkId });
  },
};

export const weights = { revoke: 1 };
