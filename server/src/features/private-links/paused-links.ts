import { dotted } from '@open-house/contract/core/words';
import { pausableLink } from '../accounts/paused-links';
import { IS_PAUSED, PAUSED_KIND } from './link-status';
import { revokeLinks } from './revoke-links';

/** Whoever issued a link kept its address. It is not revoked yet, since a feature's own revoking must stand. */
export const issuedLinks = pausableLink({
  kind: PAUSED_KIND,
  async pause({ db, now }, { id: issuerId }) {
    const links = await db
      .selectFrom('privateLinks')
      .leftJoin('listings', 'listings.id', 'privateLinks.listingId')
      .select(['privateLinks.id', 'title', 'recipient', 'address'])
      .where((eb) => eb.and({ issuerId, revokedAt: null }))
      .where((eb) =>
        eb('privateLinks.expiresAt', 'is', null).or('privateLinks.expiresAt', '>', now),
      )
      .where(IS_PAUSED, 'is', false)
      .execute();
    return links.map(({ id, title, recipient, address }) => ({
      subject: id,
      title: dotted(title, recipient, address),
      detail: 'A private link. Whoever has its address can open it.',
    }));
  },
  remove: (context, _, id) => revokeLinks(context, { id }),
});
