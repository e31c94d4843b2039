// One-time codes by which people join a listing, a team, a household or a closing.
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import {
  INVITATION_CODE_LENGTH,
  INVITATION_DAYS,
  MAX_OPEN_INVITATIONS,
  TOO_MANY_INVITATIONS,
  UNKNOWN_INVITATION,
  type NewInvitation,
} from '@open-house/contract/invitations/invitation';
import { sql, type RawBuilder } from 'kysely';
import { hashCode, randomCode } from '../../access/codes';
import { limitGuesses, rateLimit, type RateLimit } from '../../access/rate-limit';
import type { SignedIn } from '../../access/roles';
import { anyOf } from '../../db/any-of';
import { atomically, type Context } from '../../services';

const GUESSES: RateLimit = { name: 'invitation', tries: 20, per: 15 * MINUTE };

export interface Invitation<Kind extends string = string> {
  kind: Kind;
  subjectId: string;
  inviterId?: string | null;
}

/** The unused ones, the latest first. */
export function openInvitations(
  { db, now }: Context,
  subjectId: string,
): Promise<{ id: string; kind: string; inviterId: string | null; expiresAt: Instant }[]> {
  return db
    .selectFrom('invitations')
    .select(['id', 'kind', 'inviterId', 'expiresAt'])
    .where('subjectId', '=', subjectId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();
}

export async function invite(context: Context, invitation: Invitation): Promise<NewInvitation> {
  const open = await openInvitations(context, invitation.subjectId);
  if (open.length >= MAX_OPEN_INVITATIONS) refuse(TOO_MANY_INVITATIONS);
  const code = randomCode(INVITATION_CODE_LENGTH);
  const expiresAt = later(context.now, INVITATION_DAYS * DAY);
  await context.db
    .insertInto('invitations')
    .values({
      ...invitation,
      inviterId: context.caller?.id,
      codeHash: hashCode(context, code),
      expiresAt,
    })
    .execute();
  return { code, expiresAt };
}

type TypedCode = Context & SignedIn & { input: { code: string } };

function isTyped(context: TypedCode, kinds: readonly string[]): RawBuilder<boolean> {
  return sql`(code_hash = ${hashCode(context, context.input.code)}
    and kind = ${anyOf(kinds)} and expires_at > ${context.now})`;
}

/** What the typed code invites to, so that someone can look before they join. */
export async function previewInvitation<const Kind extends string>(
  context: TypedCode,
  kinds: readonly Kind[],
): Promise<Invitation<Kind>> {
  const invitation = await limitGuesses(context, GUESSES, context.caller.id, () =>
    context.db
      .selectFrom('invitations')
      .select(['kind', 'subjectId'])
      .where(isTyped(context, kinds))
      .$castTo<Invitation<Kind>>()
      .executeTakeFirst(),
  );
  return invitation ?? refuseField('code', UNKNOWN_INVITATION);
}

/** Uses the typed code up, together with the joining. If that is refused, the code stays good. */
export async function redeemInvitation<C extends TypedCode, const Kind extends string, T>(
  request: C,
  kinds: readonly Kind[],
  join: (context: C, invitation: Invitation<Kind>) => Promise<T>,
): Promise<T> {
  await rateLimit(request, GUESSES, request.caller.id);
  return atomically(request, async (context) => {
    const invitation = await context.db
      .deleteFrom('invitations')
      .where(isTyped(context, kinds))
      .returning(['kind', 'subjectId', 'inviterId'])
      .$castTo<Invitation<Kind>>()
      .executeTakeFirst();
    return join(context, invitation ?? refuseField('code', UNKNOWN_INVITATION));
  });
}

export async function cancelInvitations(
  { db }: Context,
  which: { subjectId: string; kind?: string; id?: string } | { inviterId: string },
): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where((eb) => eb.and(which))
    .execute();
}
