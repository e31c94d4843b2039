import type { NotificationType } from './notification';

export interface KindWords {
  label: string;
  /** What it covers, for those who can get it. */
  hints: { consumer?: string; agent?: string };
}

/** What a person can silence. */
export const NOTIFICATION_KINDS = {
  messages: {
    label: 'Messages',
    hints: {
      consumer: 'New messages, and answers to what held you back',
      agent: 'New messages, and answers to what held a client back',
    },
  },
  home_news: {
    label: 'Homes you saved or visited',
    hints: { consumer: 'Price cuts and new open houses' },
  },
  saved_searches: {
    label: 'Saved searches',
    hints: { consumer: 'New homes and price changes' },
  },
  offers: {
    label: 'Offer alerts',
    hints: {
      consumer: 'Offers and deadlines on homes that you visit, save or sell',
      agent: 'Offers that you get or send, and news of homes that you showed',
    },
  },
  events: {
    label: 'Open houses',
    hints: {
      consumer: 'Reminders, new times and cancellations',
      agent: 'Proposals, hand-overs and changes',
    },
  },
  showings: {
    label: 'Showings',
    hints: {
      consumer: 'Your requests and tours, and showings of your home',
      agent: 'Requests, their answers and tours',
    },
  },
  agreements: {
    label: 'Buyer agreements',
    hints: {
      consumer: 'Yours is recorded, or ends soon',
      agent: 'One ends soon, or a showing has none',
    },
  },
  feedback: {
    label: 'Feedback reminders',
    hints: { consumer: 'Once, after a visit with no feedback', agent: 'After you show a home' },
  },
  clients: {
    label: 'Clients and leads',
    hints: { agent: 'A client checks in, or a lead writes' },
  },
  reports: {
    label: 'Seller reports',
    hints: {
      consumer: "Your agent's reports, and how each open house went",
      agent: 'How an open house went that someone else hosted',
    },
  },
  closing: {
    label: 'Disclosures and closing',
    hints: { consumer: 'Documents to read and due dates', agent: 'Acknowledgements and due dates' },
  },
  account: {
    label: 'Your account',
    hints: {
      consumer: 'Your agent and your household',
      agent: 'Verification, and who links with you',
    },
  },
} satisfies Record<string, KindWords>;

export type NotificationKind = keyof typeof NOTIFICATION_KINDS;

/** Null for what concerns someone's safety: it cannot be silenced, and goes ahead of other jobs. */
export const KIND_OF: Record<NotificationType, NotificationKind | null> = {
  panic: null,
  panic_cleared: null,
  safety_reminder: null,
  price_cut: 'home_news',
  open_house_added: 'home_news',
  saved_search_match: 'saved_searches',
  offer_alert: 'offers',
  offer_call: 'offers',
  offer_news: 'offers',
  event_cancelled: 'events',
  event_scheduled: 'events',
  event_moved: 'events',
  event_reminder: 'events',
  event_handed_over: 'events',
  proposal_received: 'events',
  proposal_answered: 'events',
  showing_requested: 'showings',
  showing_answered: 'showings',
  showing_withdrawn: 'showings',
  showing_progress: 'showings',
  tour_changed: 'showings',
  agreement_changed: 'agreements',
  agreement_due: 'agreements',
  feedback_reminder: 'feedback',
  message_received: 'messages',
  concern_answered: 'messages',
  client_checked_in: 'clients',
  lead_received: 'clients',
  crm_stopped: 'clients',
  report_ready: 'reports',
  event_summary: 'reports',
  disclosure_delivered: 'closing',
  disclosure_acknowledged: 'closing',
  closing_changed: 'closing',
  milestone_due: 'closing',
  milestone_overdue: 'closing',
  agent_link_changed: 'account',
  household_changed: 'account',
  seller_linked: 'account',
  listing_people_changed: 'account',
  team_changed: 'account',
  verification_requested: 'account',
  verification_answered: 'account',
  abuse_reported: 'account',
  moderation_decided: 'account',
  feed_changed_listing: 'account',
};
