import { refuse } from '@open-house/contract/core/errors';
import {
  LINK_EXPIRED,
  LINK_REVOKED,
  LINK_UNKNOWN,
  type LinkStatus,
} from '@open-house/contract/private-links/private-link';
import type { Selectable } from 'kysely';
import { hashCode } from '../../access/codes';
import { param, type AccessRequest } from '../../access/rule';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { selectLinks, statusOf } from './link-status';
import type { LinkPurpose } from './purpose';

export type PrivateLink = Selectable<Tables['privateLinks']> & {
  token: string;
  status: LinkStatus;
};

export async function findLink(
  context: Context,
  purpose: LinkPurpose,
  token: string,
): Promise<PrivateLink | undefined> {
  const link = await selectLinks(context.db)
    .where('tokenHash', '=', hashCode(context, token))
    .where('purpose', '=', purpose.name)
    .executeTakeFirst();
  return link && { ...link, token, status: statusOf(link, context.now) };
}

/** Refuses a link that does not work. It writes nothing, since mail scanners open links. */
export async function openLink(
  context: Context,
  purpose: LinkPurpose,
  token: string,
): Promise<PrivateLink> {
  const link = (await findLink(context, purpose, token)) ?? refuse(LINK_UNKNOWN);
  if (link.status === 'active') return link;
  refuse(link.status === 'expired' ? LINK_EXPIRED : LINK_REVOKED);
}

/** The access rule of an endpoint with `:linkToken` in its path, such as a page's download. */
export function linkHolder(
  purpose: LinkPurpose,
): (request: AccessRequest) => Promise<{ link: PrivateLink }> {
  return async (request) => ({
    link: await openLink(request, purpose, param(request, 'linkToken')),
  });
}
