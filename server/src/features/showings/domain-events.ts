import type { DomainEvent } from '../../domain-events';
import type { GuardedRequest } from './read-requests';

export type ShowingChange =
  | 'requested'
  | 'suggested'
  /** Its suggested time has gone, so it waits for an answer again. */
  | 'returned'
  /** The rules now have the sellers answer it. */
  | 'passed_to_sellers'
  | 'reminded'
  | 'passed_to_agent'
  | 'confirmed'
  | 'declined'
  | 'expired'
  | 'move_requested'
  /** To a time that was asked for or accepted. */
  | 'moved'
  /** Or it was not answered in time. The showing stays where it was. */
  | 'move_declined'
  /** The listing's side moved its event. */
  | 'rescheduled'
  /** The listing's side cancelled its event. */
  | 'cancelled'
  | 'withdrawn'
  /** Whoever asked has lost their account or their verification. */
  | 'abandoned'
  /** Its buyer has lost the agent who was to attend, so it needs approval again. */
  | 'unbooked'
  /** The event's host now attends, or no longer does. */
  | 'host_changed'
  /** The same, of the buyer's agent. */
  | 'agent_changed'
  | 'late'
  | NonNullable<GuardedRequest['outcome']>;

/** The requests are as they stand after the change. */
export const showingsChanged: DomainEvent<{ change: ShowingChange; requests: GuardedRequest[] }> = {
  name: 'showingsChanged',
};
