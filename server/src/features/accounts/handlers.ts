import { hash, verify } from '@node-rs/argon2';
import { accountsApi, EMAIL_TAKEN, WRONG_PASSWORD } from '@open-house/contract/accounts/endpoints';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { anyone, signedIn } from '../../access/roles';
import { limitGuesses, type TryLimit } from '../../access/tries';
import { clearSessionCookie } from '../../http/credentials';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { readUser, startSession } from './users';

const PASSWORD_GUESSES: TryLimit = { name: 'password', tries: 10, per: 15 * MINUTE };

export const accounts = defineFeature(accountsApi, {
  access: { anyone, signedIn },
  handlers: {
    async register(context) {
      const { password, ...account } = context.input;
      const created = await context.db
        .insertInto('users')
        .values({ ...account, passwordHash: await hash(password), createdAt: context.now })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirst();
      return startSession(context, created?.id ?? refuseField('email', EMAIL_TAKEN));
    },

    async signIn(context) {
      const { email, password } = context.input;
      const userId = await limitGuesses(context, PASSWORD_GUESSES, email, async () => {
        const account = await context.db
          .selectFrom('users')
          .select(['id', 'passwordHash'])
          .where('email', '=', email)
          .executeTakeFirst();
        return account?.passwordHash && (await verify(account.passwordHash, password))
          ? account.id
          : undefined;
      });
      return startSession(context, userId ?? refuse(WRONG_PASSWORD));
    },

    async signOut(context) {
      await context.db.deleteFrom('sessions').where('id', '=', context.caller.sessionId).execute();
      await announce(context, 'accounts', [context.caller.id]);
      clearSessionCookie(context);
    },

    me: (context) => readUser(context, context.caller.id),
  },
});
