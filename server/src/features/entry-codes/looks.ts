// The only way that an entry code leaves the server. Callers first make sure that it is the showing's agent who asks.
import { refuse, type Refusal } from '@open-house/contract/core/errors';
import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import {
  CODE_NOT_RELEASED,
  entryRefusalAt,
  NO_ENTRY_CODE,
} from '@open-house/contract/entry-codes/entry-code';
import { NOT_BOOKED } from '@open-house/contract/showings/request-rules';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { atomically, type Context } from '../../services';
import { readEntryCode } from '../showing-rules/entry-code';
import { updateRequest } from '../showings/change-request';
import type { GuardedRequest } from '../showings/read-requests';
import { signatureOf } from '../showings/signature';
import { announceToAgents, isReleased } from './releases';

const LOOKS: RateLimit = { name: 'entry-code', tries: 60, per: HOUR };

/** Time for a browser to follow the redirect to the page that shows it. */
const LOOK_LASTS = MINUTE / 2;

export async function whyCodeIsHidden(
  context: Context,
  request: GuardedRequest,
): Promise<Refusal | null> {
  const isTrusted = request.agent?.isVerified === true || (await isReleased(context, request));
  return isTrusted ? entryRefusalAt(request, context.now) : CODE_NOT_RELEASED;
}

export async function lookAtCode(
  asked: Context,
  request: GuardedRequest,
): Promise<{ lookId: string; entryCode: string }> {
  const { listingId, eventId } = request;
  const hidden = await whyCodeIsHidden(asked, request);
  if (hidden) refuse(hidden);
  const entryCode = (await readEntryCode(asked, listingId)) ?? refuse(NO_ENTRY_CODE);
  await rateLimit(asked, LOOKS, request.id);
  return atomically(asked, async (context) => {
    const { id: lookId } = await context.db
      .insertInto('entryCodeLooks')
      .values({
        ...signatureOf(request),
        listingId,
        eventId: eventId ?? refuse(NOT_BOOKED),
        lookedAt: context.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await updateRequest(context, request, { isUnderWay: true });
    await announceToAgents(context, request);
    return { lookId, entryCode };
  });
}

/** For a page, where opening an address must not count as a look: the code of a look just logged. */
export async function codeOfLook(
  context: Context,
  request: GuardedRequest,
  lookId: unknown,
): Promise<string | null> {
  const looks = await context.db
    .selectFrom('entryCodeLooks')
    .select('id')
    .where('listingId', '=', request.listingId)
    .where('eventId', '=', request.eventId)
    .where('lookedAt', '>', later(context.now, -LOOK_LASTS))
    .execute();
  const isShown =
    looks.some(({ id }) => id === lookId) && !(await whyCodeIsHidden(context, request));
  return isShown ? readEntryCode(context, request.listingId) : null;
}
