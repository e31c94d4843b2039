import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { mapPage } from '@open-house/contract/core/reply';
import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import type { NotNull } from 'kysely';
import { agent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { readPage } from '../../db/paging';
import { on } from '../../domain-events';
import { defineFeature } from '../../http/feature';
import { accountDeleted } from '../accounts/domain-events';
import { agentRetired } from '../agents/domain-events';
import { selectLinks, statusOf } from './link-status';
import { issuedLinks } from './paused-links';
import { forgetIssuer, revokeLinks } from './revoke-links';

async function linkIssuer(request: AccessRequest): Promise<SignedIn> {
  const { caller } = agent(request);
  const link = await request.db
    .selectFrom('privateLinks')
    .select('id')
    .where((eb) => eb.and({ id: param(request, 'linkId'), issuerId: caller.id }))
    .executeTakeFirst();
  return link ? { caller } : refuse(NOT_FOUND);
}

export const privateLinks = defineFeature(privateLinksApi, {
  access: { agent, linkIssuer },
  handlers: {
    async list({ db, now, caller, input: { cursor, subjectId, purpose } }) {
      let links = selectLinks(db)
        .leftJoin('listings', 'listings.id', 'privateLinks.listingId')
        .select('listings.address')
        .where('issuerId', '=', caller.id)
        .$narrowType<{ title: NotNull; recipient: NotNull }>();
      if (subjectId) links = links.where('subjectId', '=', subjectId);
      if (purpose) links = links.where('purpose', '=', purpose);
      const page = await readPage(links, {
        by: 'privateLinks.issuedAt',
        id: 'privateLinks.id',
        direction: 'desc',
        cursor,
      });
      return mapPage(page, (link) => ({ ...link, status: statusOf(link, now) }));
    },

    revoke: (context) => revokeLinks(context, { id: context.params.linkId }),
  },
  subscriptions: [
    on(agentRetired, (context, retired) => forgetIssuer(context, retired.agent.id)),
    on(accountDeleted, (context, { user }) => forgetIssuer(context, user.id)),
    ...issuedLinks,
  ],
});
