import type { api } from '@open-house/contract/api';
import type { Feature } from '../http/feature';
import { accounts } from './accounts/handlers';
import { admin } from './admin/handlers';
import { agents } from './agents/handlers';
import { auditLog } from './audit/handlers';
import { brands } from './brands/handlers';
import { buyerAgreements } from './buyer-agreements/handlers';
import { buyers } from './buyers/handlers';
import { calendar } from './calendar/handlers';
import { clients } from './clients/handlers';
import { closingFiles } from './closing-files/handlers';
import { closingLinks } from './closing-links/handlers';
import { closings } from './closings/handlers';
import { compliance } from './compliance/handlers';
import { concerns } from './concerns/handlers';
import { consents } from './consents/handlers';
import { contacts } from './contacts/handlers';
import { crm } from './crm/handlers';
import { deliveries } from './deliveries/handlers';
import { door } from './door/handlers';
import { doorQuestions } from './door-questions/handlers';
import { ecards } from './ecards/handlers';
import { entryCodes } from './entry-codes/handlers';
import { eventConsole } from './event-console/handlers';
import { events } from './events/handlers';
import { favorites } from './favorites/handlers';
import { feedback } from './feedback/handlers';
import { flyers } from './flyers/handlers';
import { followUps } from './follow-ups/handlers';
import { guestEmails } from './guest-emails/handlers';
import { guestMessages } from './guest-messages/handlers';
import { history } from './history/handlers';
import { homeNews } from './home-news/handlers';
import { hosting } from './hosting/handlers';
import { households } from './households/handlers';
import { invitations } from './invitations/handlers';
import { leads } from './leads/handlers';
import { legal } from './legal/handlers';
import { linkRecipients } from './link-recipients/handlers';
import { listingDetails } from './listing-details/handlers';
import { listingFeed } from './listing-feed/handlers';
import { listingImports } from './listing-imports/handlers';
import { listingPeople } from './listing-people/handlers';
import { listings } from './listings/handlers';
import { map } from './map/handlers';
import { messages } from './messages/handlers';
import { moderation } from './moderation/handlers';
import { monitoring } from './monitoring/handlers';
import { months } from './months/handlers';
import { netSheets } from './net-sheets/handlers';
import { notifications } from './notifications/handlers';
import { offerAlerts } from './offer-alerts/handlers';
import { offerCalls } from './offer-calls/handlers';
import { offerComparisons } from './offer-comparisons/handlers';
import { offerLinks } from './offer-links/handlers';
import { offers } from './offers/handlers';
import { packets } from './packets/handlers';
import { parties } from './parties/handlers';
import { photos } from './photos/handlers';
import { privateLinks } from './private-links/handlers';
import { proposals } from './proposals/handlers';
import { reportLinks } from './report-links/handlers';
import { reports } from './reports/handlers';
import { rsvps } from './rsvps/handlers';
import { safety } from './safety/handlers';
import { savedSearches } from './saved-searches/handlers';
import { search } from './search/handlers';
import { showingApprovals } from './showing-approvals/handlers';
import { showingFeedback } from './showing-feedback/handlers';
import { showingLinks } from './showing-links/handlers';
import { showingRules } from './showing-rules/handlers';
import { showings } from './showings/handlers';
import { standingCodes } from './standing-codes/handlers';
import { teams } from './teams/handlers';
import { teamwork } from './teamwork/handlers';
import { texting } from './texting/handlers';
import { tours } from './tours/handlers';
import { transferTax } from './transfer-tax/handlers';
import { visits } from './visits/handlers';

export const features: { [Name in keyof typeof api]: Feature<(typeof api)[Name]> } & Record<
  string,
  Feature
> = {
  accounts,
  admin,
  agents,
  audit: auditLog,
  brands,
  buyerAgreements,
  buyers,
  calendar,
  clients,
  closingFiles,
  closingLinks,
  closings,
  compliance,
  consents,
  concerns,
  contacts,
  crm,
  deliveries,
  door,
  doorQuestions,
  ecards,
  entryCodes,
  eventConsole,
  events,
  favorites,
  feedback,
  flyers,
  followUps,
  guestEmails,
  guestMessages,
  history,
  homeNews,
  hosting,
  households,
  invitations,
  leads,
  legal,
  listingDetails,
  listingImports,
  listingFeed,
  listingPeople,
  listings,
  map,
  messages,
  moderation,
  monitoring,
  months,
  netSheets,
  notifications,
  offerAlerts,
  offerCalls,
  offerComparisons,
  offerLinks,
  offers,
  packets,
  linkRecipients,
  parties,
  photos,
  privateLinks,
  proposals,
  reportLinks,
  reports,
  rsvps,
  safety,
  savedSearches,
  search,
  showingApprovals,
  showingFeedback,
  showingLinks,
  showingRules,
  showings,
  standingCodes,
  teams,
  teamwork,
  texting,
  tours,
  transferTax,
  visits,
};
