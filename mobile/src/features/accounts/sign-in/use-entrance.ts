import type { Session } from '@open-house/contract/accounts/user';
import type { Call } from '@open-house/contract/core/client';
import { ApiError, isRefusal, SERVER_FAULT, UNREACHABLE } from '@open-house/contract/core/errors';
import { useState } from 'react';
import { useSession } from '@/api/session';
import { useDevice } from '@/device/device';
import { startFor, withNext } from '@/shell/landing';
import type { Route } from '@/shell/route';
import { useSendsCodes } from '../codes/use-sends-codes';
import { dropUnrelatedAction } from '../pending-action';
import { finishingSignOut } from '../sign-out/unfinished';
import { useNext } from '../use-next';

const CANNOT_SIGN_IN = {
  ...UNREACHABLE,
  message: "Can't sign in right now. Check your connection and try again.",
};

export interface Entrance {
  call: Call;
  /** The submit button's words, which offer a retry after the server did not answer. */
  label: (usual: string) => string;
  enter: (session: Session) => Promise<void>;
  enterNewAccount: (session: Session) => Promise<void>;
}

function isOutage(error: unknown): boolean {
  return (
    isRefusal(error, UNREACHABLE) ||
    (error instanceof ApiError && error.status >= SERVER_FAULT.status)
  );
}

/** What every way of signing in shares. */
export function useEntrance(): Entrance {
  const { connection, switchSession } = useSession();
  const device = useDevice();
  const next = useNext();
  const canProveEmail = useSendsCodes('email');
  const [wasUnanswered, setUnanswered] = useState(false);

  async function enterAt(session: Session, route: Route | undefined): Promise<void> {
    await dropUnrelatedAction(device.storage, next);
    await switchSession(session, route);
  }

  return {
    async call(endpoint, ...args) {
      try {
        // The reply to an earlier sign-out clears the cookie, so it must not come after this one.
        await connection.queryClient.fetchQuery(finishingSignOut(device));
        const reply = await connection.call(endpoint, ...args);
        setUnanswered(false);
        return reply;
      } catch (error) {
        setUnanswered(isOutage(error));
        throw isOutage(error) ? new ApiError(CANNOT_SIGN_IN) : error;
      }
    },
    label: (usual) => (wasUnanswered ? 'Try again' : usual),
    enter: (session) => enterAt(session, next),
    enterNewAccount(session) {
      const { user } = session;
      // A seller has nothing that must be filled in, so only this leads them to their introduction.
      const wanted = next ?? (user.role === 'seller' ? '/onboarding' : undefined);
      const asksForProof = canProveEmail && user.emailToProve;
      return enterAt(
        session,
        asksForProof ? withNext('/confirm-email', startFor(user, wanted)) : wanted,
      );
    },
  };
}
