import { object, string, type InferType } from 'yup';
import { reply } from '../core/reply';

const NOTIFICATION_TYPES = [
  'price_cut',
  'open_house_added',
  'saved_search_match',
  'offer_alert',
  'report_ready',
  'event_cancelled',
  'panic',
  'panic_cleared',
  'safety_reminder',
  'event_scheduled',
  'event_moved',
  'event_reminder',
  'event_handed_over',
  'event_summary',
  'showing_requested',
  'showing_answered',
  'showing_withdrawn',
  'showing_progress',
  'tour_changed',
  'agreement_changed',
  'agreement_due',
  'proposal_received',
  'proposal_answered',
  'feedback_reminder',
  'message_received',
  'concern_answered',
  'client_checked_in',
  'agent_link_changed',
  'household_changed',
  'seller_linked',
  'listing_people_changed',
  'team_changed',
  'verification_requested',
  'verification_answered',
  'abuse_reported',
  'moderation_decided',
  'feed_changed_listing',
  'lead_received',
  'crm_stopped',
  'offer_call',
  'offer_news',
  'disclosure_delivered',
  'disclosure_acknowledged',
  'closing_changed',
  'milestone_due',
  'milestone_overdue',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const notification = object({
  id: reply.text,
  type: reply.oneOf(NOTIFICATION_TYPES),
  title: reply.text,
  body: reply.text,
  /** The screen that a tap opens. */
  route: reply.text,
  data: object({
    listingId: string(),
    eventId: string(),
    /** A showing that the reader is asked to approve, and its start if only one was offered. */
    requestId: string(),
    slot: string(),
    location: object({ lat: reply.number, lng: reply.number }).default(undefined).optional(),
  }),
  createdAt: reply.text,
  readAt: reply.textOrNull,
});

export type Notification = InferType<typeof notification>;

/** The category of a push that has a `slot`, and the name of its one button. */
export const APPROVE_SHOWING = 'approve_showing';
