// Where the servers that speak the RESO Web API differ.
import type { Settings } from '../../settings';

export interface Feed {
  /** The service's root. A `$filter` on it narrows the listings. */
  url: string;
  token: string;
  kind: Settings['FEED_KIND'];
  originatingSystem?: string;
  /** The listing service, and the brokerage that holds the license. */
  name?: string;
  brokerage?: string;
}

// prettier-ignore
export const FEED_SETTINGS = [
  'FEED_URL', 'FEED_TOKEN', 'FEED_KIND', 'FEED_ORIGINATING_SYSTEM', 'FEED_NAME', 'FEED_BROKERAGE',
] as const;

export function feedIn(settings: Pick<Settings, (typeof FEED_SETTINGS)[number]>): Feed | undefined {
  const { FEED_URL: url, FEED_TOKEN: token = '', FEED_KIND: kind } = settings;
  const {
    FEED_ORIGINATING_SYSTEM: originatingSystem,
    FEED_NAME: name,
    FEED_BROKERAGE: brokerage,
  } = settings;
  return url ? { url, token, kind, originatingSystem, name, brokerage } : undefined;
}

interface Vendor {
  timestamp: string;
  /** In OData itself `$top` is a total, and would end a sweep after one page. */
  takesTopAsPageSize: boolean;
  takesOrderBy: boolean;
  expandsMedia: boolean;
  /** Keeps under the vendor's quotas by the second, the minute and the hour. */
  msPerRequest: number;
  msPerMegabyte: number;
}

const STANDARD: Vendor = {
  timestamp: 'ModificationTimestamp',
  takesTopAsPageSize: false,
  takesOrderBy: true,
  expandsMedia: true,
  msPerRequest: 210,
  msPerMegabyte: 0,
};

export const VENDORS: Record<Feed['kind'], Vendor> = {
  reso: STANDARD,
  mlsgrid: {
    ...STANDARD,
    takesTopAsPageSize: true,
    takesOrderBy: false,
    msPerRequest: 600,
    msPerMegabyte: 1000,
  },
  bridge: {
    ...STANDARD,
    timestamp: 'BridgeModificationTimestamp',
    takesTopAsPageSize: true,
    takesOrderBy: false,
    expandsMedia: false,
    msPerRequest: 750,
  },
  trestle: { ...STANDARD, takesTopAsPageSize: true, msPerRequest: 550 },
};
