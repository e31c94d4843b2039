import { accountsApi } from './accounts/endpoints';
import { adminApi } from './admin/endpoints';
import { agentsApi } from './agents/endpoints';
import { auditApi } from './audit/endpoints';
import { brandsApi } from './brands/endpoints';
import { buyerAgreementsApi } from './buyer-agreements/endpoints';
import { buyersApi } from './buyers/endpoints';
import { calendarApi } from './calendar/endpoints';
import { clientsApi } from './clients/endpoints';
import { closingFilesApi } from './closing-files/endpoints';
import { closingLinksApi } from './closing-links/endpoints';
import { closingsApi } from './closings/endpoints';
import { complianceApi } from './compliance/endpoints';
import { concernsApi } from './concerns/endpoints';
import { consentsApi } from './consents/endpoints';
import { contactsApi } from './contacts/endpoints';
import { crmApi } from './crm/endpoints';
import { deliveriesApi } from './deliveries/endpoints';
import { doorApi } from './door/endpoints';
import { doorQuestionsApi } from './door-questions/endpoints';
import { ecardsApi } from './ecards/endpoints';
import { entryCodesApi } from './entry-codes/endpoints';
import { eventConsoleApi } from './event-console/endpoints';
import { eventsApi } from './events/endpoints';
import { favoritesApi } from './favorites/endpoints';
import { feedbackApi } from './feedback/endpoints';
import { flyersApi } from './flyers/endpoints';
import { followUpsApi } from './follow-ups/endpoints';
import { guestMessagesApi } from './guest-messages/endpoints';
import { historyApi } from './history/endpoints';
import { hostingApi } from './hosting/endpoints';
import { householdsApi } from './households/endpoints';
import { leadsApi } from './leads/endpoints';
import { linkRecipientsApi } from './link-recipients/endpoints';
import { listingDetailsApi } from './listing-details/endpoints';
import { listingFeedApi } from './listing-feed/endpoints';
import { listingImportsApi } from './listing-imports/endpoints';
import { listingPeopleApi } from './listing-people/endpoints';
import { listingsApi } from './listings/endpoints';
import { mapApi } from './map/endpoints';
import { messagesApi } from './messages/endpoints';
import { moderationApi } from './moderation/endpoints';
import { monitoringApi } from './monitoring/endpoints';
import { monthsApi } from './months/endpoints';
import { netSheetsApi } from './net-sheets/endpoints';
import { notificationsApi } from './notifications/endpoints';
import { offerAlertsApi } from './offer-alerts/endpoints';
import { offerCallsApi } from './offer-calls/endpoints';
import { offerComparisonsApi } from './offer-comparisons/endpoints';
import { offerLinksApi } from './offer-links/endpoints';
import { offersApi } from './offers/endpoints';
import { packetsApi } from './packets/endpoints';
import { photosApi } from './photos/endpoints';
import { privateLinksApi } from './private-links/endpoints';
import { proposalsApi } from './proposals/endpoints';
import { reportLinksApi } from './report-links/endpoints';
import { reportsApi } from './reports/endpoints';
import { rsvpsApi } from './rsvps/endpoints';
import { safetyApi } from './safety/endpoints';
import { savedSearchesApi } from './saved-searches/endpoints';
import { searchApi } from './search/endpoints';
import { showingApprovalsApi } from './showing-approvals/endpoints';
import { showingFeedbackApi } from './showing-feedback/endpoints';
import { showingLinksApi } from './showing-links/endpoints';
import { showingRulesApi } from './showing-rules/endpoints';
import { showingsApi } from './showings/endpoints';
import { standingCodesApi } from './standing-codes/endpoints';
import { teamsApi } from './teams/endpoints';
import { teamworkApi } from './teamwork/endpoints';
import { textingApi } from './texting/endpoints';
import { toursApi } from './tours/endpoints';
import { transferTaxApi } from './transfer-tax/endpoints';
import { visitsApi } from './visits/endpoints';

/** Every endpoint, by feature. The app imports one feature at a time, to keep its bundles small. */
export const api = {
  accounts: accountsApi,
  admin: adminApi,
  agents: agentsApi,
  audit: auditApi,
  brands: brandsApi,
  buyerAgreements: buyerAgreementsApi,
  buyers: buyersApi,
  calendar: calendarApi,
  clients: clientsApi,
  closingFiles: closingFilesApi,
  closingLinks: closingLinksApi,
  closings: closingsApi,
  compliance: complianceApi,
  concerns: concernsApi,
  consents: consentsApi,
  contacts: contactsApi,
  crm: crmApi,
  deliveries: deliveriesApi,
  door: doorApi,
  doorQuestions: doorQuestionsApi,
  ecards: ecardsApi,
  entryCodes: entryCodesApi,
  eventConsole: eventConsoleApi,
  events: eventsApi,
  favorites: favoritesApi,
  feedback: feedbackApi,
  flyers: flyersApi,
  followUps: followUpsApi,
  guestMessages: guestMessagesApi,
  history: historyApi,
  hosting: hostingApi,
  households: householdsApi,
  leads: leadsApi,
  listingDetails: listingDetailsApi,
  listingImports: listingImportsApi,
  listingFeed: listingFeedApi,
  listingPeople: listingPeopleApi,
  listings: listingsApi,
  map: mapApi,
  messages: messagesApi,
  moderation: moderationApi,
  monitoring: monitoringApi,
  months: monthsApi,
  netSheets: netSheetsApi,
  notifications: notificationsApi,
  offerAlerts: offerAlertsApi,
  offerCalls: offerCallsApi,
  offerComparisons: offerComparisonsApi,
  offerLinks: offerLinksApi,
  offers: offersApi,
  packets: packetsApi,
  linkRecipients: linkRecipientsApi,
  photos: photosApi,
  privateLinks: privateLinksApi,
  proposals: proposalsApi,
  reportLinks: reportLinksApi,
  reports: reportsApi,
  rsvps: rsvpsApi,
  safety: safetyApi,
  savedSearches: savedSearchesApi,
  search: searchApi,
  showingApprovals: showingApprovalsApi,
  showingFeedback: showingFeedbackApi,
  showingLinks: showingLinksApi,
  showingRules: showingRulesApi,
  showings: showingsApi,
  standingCodes: standingCodesApi,
  teams: teamsApi,
  teamwork: teamworkApi,
  texting: textingApi,
  tours: toursApi,
  transferTax: transferTaxApi,
  visits: visitsApi,
};
