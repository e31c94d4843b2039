import { randomUUID } from 'node:crypto';
import type { Instant } from '@open-house/contract/core/time';
import { hashCode, isSameToken } from '../../access/codes';
import type { Context } from '../../services';

/**
 * What a form carries in place of the app's outbox: the visit's id, so that sending twice is safe,
 * and when it was opened, so that sending late is. It is signed, since a host knows visits' ids.
 */
export interface Ticket {
  visitId: string;
  openedAt: Instant;
  signature: string;
}

function sign(context: Context, eventId: string, visitId: string, openedAt: Instant): Ticket {
  const signature = hashCode(context, `door-ticket:${eventId}:${visitId}:${openedAt}`);
  return { visitId, openedAt, signature };
}

export function writeTicket({ visitId, openedAt, signature }: Ticket): string {
  return [visitId, openedAt, signature].join(' ');
}

export function issueTicket(context: Context, eventId: string): Ticket {
  return sign(context, eventId, randomUUID(), context.now);
}

/** A form with no good ticket counts as opened just now. */
export function readTicket(context: Context, eventId: string, written = ''): Ticket {
  const [visitId = '', openedAt = '', signature = ''] = written.split(' ');
  const ticket = sign(context, eventId, visitId, openedAt);
  return isSameToken(signature, ticket.signature) ? ticket : issueTicket(context, eventId);
}
