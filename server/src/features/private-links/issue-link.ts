import { HOUR, later, type Instant } from '@open-house/contract/core/time';
import type { LinkRequest, NewLink } from '@open-house/contract/private-links/private-link';
import { hashCode, randomToken } from '../../access/codes';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { SignedIn } from '../../access/roles';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { LinkPurpose, SharedLinkPurpose } from './purpose';
import { sendLink } from './send-link';

const SHARED_LINKS: RateLimit = { name: 'private-link', tries: 100, per: HOUR };

const TOKEN_LENGTH = 22;

interface LinkTerms {
  subjectId: string;
  /** In place of the purpose's usual span. */
  expiresAt?: Instant;
  token?: string;
}

/** The same token each time, for an address that the server must send again. */
export function derivedToken(context: Context, { name }: LinkPurpose, id: string): string {
  return hashCode(context, `${name}:${id}`).slice(0, TOKEN_LENGTH);
}

/**
 * A link that the app itself gives out, which no agent sees or revokes. A caller that must find the
 * address again derives the `token` from a secret. Issuing that token again renews its link.
 */
export async function issueLink(
  context: Context,
  { name, path, lasts }: LinkPurpose,
  { subjectId, token = randomToken(), ...terms }: LinkTerms,
): Promise<Pick<NewLink, 'id' | 'url' | 'expiresAt'>> {
  const { db, now, publicUrl } = context;
  const expiresAt = terms.expiresAt ?? (lasts === null ? null : later(now, lasts));
  const link = { purpose: name, subjectId, issuedAt: now, expiresAt, revokedAt: null };
  const { id } = await db
    .insertInto('privateLinks')
    .values({ ...link, tokenHash: hashCode(context, token) })
    .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet(link))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, url: publicUrl + path(token), expiresAt };
}

/** The address of the link whose token is derived from this id. */
export function derivedUrl(context: Context, purpose: LinkPurpose, id: string): string {
  return context.publicUrl + purpose.path(derivedToken(context, purpose, id));
}

/** Gives a subject the same address each time, with its life renewed. */
export async function issueDerivedLink(
  context: Context,
  purpose: LinkPurpose,
  terms: Omit<LinkTerms, 'token'>,
): Promise<string> {
  const token = derivedToken(context, purpose, terms.subjectId);
  return (await issueLink(context, purpose, { ...terms, token })).url;
}

interface Sharing extends LinkTerms {
  listingId: string | null;
  /** The sentence that goes before the address. */
  introduction: string;
}

/** Answers an endpoint that takes `linkRequest`. It may send, so call it outside a transaction. */
export async function shareLink(
  request: Context & SignedIn & { input: LinkRequest },
  purpose: SharedLinkPurpose,
  { listingId, introduction, ...terms }: Sharing,
): Promise<NewLink> {
  const { caller } = request;
  const { recipient, sendTo } = request.input;
  const { title, issuerRight } = purpose;
  await rateLimit(request, SHARED_LINKS, caller.id);
  const link = await atomically(request, async (context) => {
    const issued = await issueLink(context, purpose, terms);
    await context.db
      .updateTable('privateLinks')
      .set({ issuerId: caller.id, listingId, issuerRight, title, recipient, sendTo })
      .where('id', '=', issued.id)
      .execute();
    await announce(context, 'private-links', [caller.id]);
    return issued;
  });
  const text = `${introduction} ${link.url}`;
  const isSent = sendTo ? await sendLink(request, sendTo, { subject: title, text }) : false;
  return { ...link, message: text, isSent };
}
