import { refuseField } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import {
  listingsApi,
  SELLER_CODE_LENGTH,
  UNKNOWN_INVITATION,
} from '@open-house/contract/listings/endpoints';
import tzLookup from '@photostructure/tz-lookup';
import { hashCode, randomCode } from '../../access/codes';
import { consumer, verifiedAgent } from '../../access/roles';
import { spendTry, type TryLimit } from '../../access/tries';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { listingAgent } from './access';

const INVITATION_GUESSES: TryLimit = { name: 'seller-invite', tries: 20, per: 15 * MINUTE };

export const listings = defineFeature(listingsApi, {
  access: { verifiedAgent, listingAgent, consumer },
  handlers: {
    create({ db, now, caller, input }) {
      const { lat, lng, description } = input;
      const timeZone = lat != null && lng != null ? tzLookup(lat, lng) : 'America/New_York';
      return db
        .insertInto('listings')
        .values({
          ...input,
          description: description ?? '',
          timeZone,
          agentId: caller.id,
          createdAt: now,
          updatedAt: now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    },

    async inviteSeller(context) {
      const code = randomCode(SELLER_CODE_LENGTH);
      const invite = { codeHash: hashCode(context, code), expiresAt: later(context.now, 14 * DAY) };
      await context.db
        .insertInto('sellerInvites')
        .values({ listingId: context.listing.id, ...invite })
        .onConflict((conflict) => conflict.column('listingId').doUpdateSet(invite))
        .execute();
      return { code };
    },

    async acceptInvite(request) {
      await spendTry(request, INVITATION_GUESSES, request.caller.id);
      await atomically(request, async (context) => {
        const { db, now, caller, input } = context;
        const invite = await db
          .deleteFrom('sellerInvites')
          .where('codeHash', '=', hashCode(context, input.code))
          .where('expiresAt', '>', now)
          .returning('listingId')
          .executeTakeFirst();
        const { agentId } = await db
          .updateTable('listings')
          .set({ sellerId: caller.id })
          .where('id', '=', invite?.listingId ?? refuseField('code', UNKNOWN_INVITATION))
          .returning('agentId')
          .executeTakeFirstOrThrow();
        await announce(context, 'listings', [agentId, caller.id]);
      });
    },
  },
});
