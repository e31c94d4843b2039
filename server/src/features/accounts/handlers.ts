import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { anyone, signedIn } from '../../access/roles';
import { clearSessionCookie } from '../../http/credentials';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically } from '../../services';
import { deleteAccount } from './delete-account';
import { proveEmail, sendEmailProof } from './emails';
import { sendCode } from './one-time-codes';
import { register, resetPassword, saveCredentials, signIn } from './passwords';
import { answerPausedLink, pausedLinkOwner, readPausedLinks } from './paused-links';
import { provePhone, removePhone, signInByPhone } from './phones';
import { pruneExpired } from './prune';
import { agentLink, phoneLink } from './reclaim';
import { readUser, updateUser } from './users';

export const accounts = defineFeature(accountsApi, {
  access: { anyone, signedIn, pausedLinkOwner },
  handlers: {
    options: ({ codeSender }) => ({ codeChannels: [...(codeSender?.channels ?? [])] }),

    register,
    signIn,
    sendResetCode: (context) =>
      sendCode(context, { purpose: 'resetPassword', to: context.input.email }),
    resetPassword,
    saveCredentials,
    sendEmailProof,
    proveEmail,
    pausedLinks: async (context) => ({ links: await readPausedLinks(context) }),
    answerPausedLink,

    sendSignInCode: (context) => sendCode(context, { purpose: 'signIn', to: context.input.phone }),
    signInByPhone,
    sendPhoneProof: (context) =>
      sendCode(context, {
        purpose: 'provePhone',
        to: context.input.phone,
        userId: context.caller.id,
      }),
    provePhone,
    removePhone,

    me: (context) => readUser(context, context.caller.id),
    rename: (context) => updateUser(context, context.caller.id, context.input),

    async signOut(request) {
      const { id, sessionId } = request.caller;
      await atomically(request, async (context) => {
        await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
        await announce(context, 'accounts', [id]);
      });
      clearSessionCookie(request);
    },

    async deleteAccount(context) {
      await deleteAccount(context, context.caller.id);
      clearSessionCookie(context);
    },
  },
  jobs: [pruneExpired],
  subscriptions: [...phoneLink, ...agentLink],
});
