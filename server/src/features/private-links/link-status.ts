import type { Instant } from '@open-house/contract/core/time';
import type { LinkStatus } from '@open-house/contract/private-links/private-link';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { partiesOf, whoMay, type WithParties } from '../parties/parties';

type JudgedLink = Selectable<Tables['privateLinks']> &
  WithParties &
  Record<'isIssuerLockedOut' | 'isPaused', boolean>;

export const PAUSED_KIND = 'private-link';

/** True of a row named `privateLinks` that waits for its issuer's word after a password reset. */
export const IS_PAUSED = sql<boolean>`exists (
  select from paused_links
  where user_id = private_links.issuer_id and kind = ${PAUSED_KIND} and subject = private_links.id::text
)`;

/** Links, with all that `statusOf` needs. */
export function selectLinks(db: Database): SelectQueryBuilder<Tables, 'privateLinks', JudgedLink> {
  return db
    .selectFrom('privateLinks')
    .selectAll('privateLinks')
    .select([
      partiesOf('privateLinks.listingId').as('parties'),
      sql<boolean>`exists (
        select from agent_profiles where user_id = private_links.issuer_id and status = 'rejected'
        union all select from users where id = private_links.issuer_id and is_suspended
      )`.as('isIssuerLockedOut'),
      IS_PAUSED.as('isPaused'),
    ]);
}

/** Judged at each use, so that no way of leaving a listing can leave a link behind. */
export function statusOf(link: JudgedLink, now: Instant): LinkStatus {
  const { issuerId, issuerRight, expiresAt } = link;
  const hasIssuerLeft = issuerRight && !whoMay(link, issuerRight).some((id) => id === issuerId);
  if (link.revokedAt || link.isPaused || link.isIssuerLockedOut || hasIssuerLeft) return 'revoked';
  return expiresAt && expiresAt <= now ? 'expired' : 'active';
}
