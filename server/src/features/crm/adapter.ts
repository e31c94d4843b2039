import {
  OutboundError,
  type OutboundReply,
  type OutboundRequest,
} from '../../outbound/send-request';
import type { Context } from '../../services';
import type { Outcome } from '../deliveries/delivery-job';
import type { CrmLead } from './lead';

const DEADLINE_MS = 15_000;

export interface Target {
  /** An API key, an email address or a URL. */
  to: string;
  signingSecret: string;
}

export interface LeadToSend extends Target {
  agentId: string;
  lead: CrmLead;
  /** An earlier try may have arrived, for all we know. */
  isRetry: boolean;
}

/** One way into a CRM. */
export interface CrmAdapter {
  isAvailable: (context: Context) => boolean;
  /** Enough to know the target by, and no secret. */
  labelOf: (to: string) => string;
  isRepeatable: boolean;
  send: (context: Context, toSend: LeadToSend) => Promise<Outcome>;
}

/** Retry-After holds seconds or a date. */
function waitAskedIn({ now }: Context, { headers }: OutboundReply): number {
  const asked = headers['retry-after'] ?? '';
  return Number(asked) * 1000 || Date.parse(asked) - Date.parse(now) || 0;
}

/** A busy or absent server is tried again. `judge` gets every other reply. */
export async function callCrm<Verdict>(
  context: Context,
  request: OutboundRequest,
  judge: (reply: OutboundReply) => Verdict,
): Promise<Verdict | Outcome> {
  try {
    const reply = await context.sendRequest({ ...request, deadlineMs: DEADLINE_MS });
    const { status } = reply;
    if (status < 500 && status !== 408 && status !== 429) return judge(reply);
    return {
      state: 'waiting',
      reason: `Your CRM is busy or down (${status}).`,
      waitMs: waitAskedIn(context, reply),
    };
  } catch (error) {
    if (!(error instanceof OutboundError)) throw error;
    const isBroken = error.code === 'not_public';
    return { state: isBroken ? 'failed' : 'waiting', reason: error.message, isBroken };
  }
}
