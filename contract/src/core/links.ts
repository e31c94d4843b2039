export type PhotoSize = 'small' | 'large';

/** In the door's query, it asks for a form for a further person on the same phone. */
export const ANOTHER_GUEST = 'another';

/** What the server shows outside the app. These are printed and texted, so they never change. */
export const links = {
  photo: (photoId: string, size: PhotoSize): string => `/api/photos/${photoId}/${size}`,
  door: (eventId: string, qrToken: string): string => `/door/${eventId}/${qrToken}`,
  doorForAnother: (eventId: string, qrToken: string): string =>
    `${links.door(eventId, qrToken)}?${ANOTHER_GUEST}`,
  doorCode: (): string => '/door',
  standingCode: (standingToken: string): string => `/open/${standingToken}`,
  guestVisit: (guestToken: string): string => `/guest/${guestToken}`,
  kioskPass: (passToken: string): string => `/pass/${passToken}`,
  guestRsvp: (linkToken: string): string => `/rsvp/${linkToken}`,
  stopEmails: (linkToken: string): string => `/stop-emails/${linkToken}`,
  guestThread: (guestToken: string): string => `/guest/${guestToken}/messages`,
  sharedListing: (listingId: string): string => `/homes/${listingId}`,
  bookShowing: (listingId: string): string => `/homes/${listingId}/showing`,
  showing: (token: string): string => `/showing/${token}`,
  showingApprovals: (token: string): string => `/approve/${token}`,
  openHouses: (listingId: string): string => `/homes/${listingId}/open-houses`,
  invitation: (eventId: string): string => `/invitation/${eventId}`,
  showingInvitation: (token: string): string => `/invited/${token}`,
  packet: (linkToken: string): string => `/packet/${linkToken}`,
  offerForm: (linkToken: string): string => `/offer-form/${linkToken}`,
  offer: (linkToken: string): string => `/your-offer/${linkToken}`,
  offerComparison: (linkToken: string): string => `/shared-offers/${linkToken}`,
  closing: (linkToken: string): string => `/shared-closing/${linkToken}`,
  ecard: (agentCode: string): string => `/card/${agentCode}`,
  unsubscribe: (linkToken: string): string => `/unsubscribe/${linkToken}`,
  optIn: (agentCode: string): string => `/card/${agentCode}/opt-in`,
  reports: (linkToken: string): string => `/shared-reports/${linkToken}`,
  panicAlert: (alertToken: string): string => `/sos/${alertToken}`,
  privacy: (): string => '/privacy',
  terms: (): string => '/terms',
  support: (): string => '/support',
  accountDeletion: (): string => '/account-deletion',
};

export function parseDoorLink(scanned: string): { eventId: string; qrToken: string } | null {
  const [, eventId, qrToken] = /\/door\/([0-9a-f-]{36})\/([\w-]+)/.exec(scanned) ?? [];
  return eventId && qrToken ? { eventId, qrToken } : null;
}

/** The browser's QR decoder. We serve it ourselves, since expo-camera would fetch it from a CDN. */
export const QR_READER_PATH = '/qr-reader.wasm';

/** The iOS bundle identifier and Android package, as in mobile/app.config.ts. */
export const PHONE_APP_ID = 'app.openhouse';

export const MAP_WORKER_PATH = '/map-worker.mjs';
export const MAP_STYLESHEET_PATH = '/map.css';
