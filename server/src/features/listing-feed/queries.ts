import type { Resource } from './resource';
import { VENDORS, type Feed } from './vendors';

export const RECORDS_PER_PAGE = 500;
const KEYS_PER_PAGE = 1000;
/** Outside its replication endpoint. */
const BRIDGE_PAGE = 200;

interface Query {
  filters: (string | false | null)[];
  orderBy?: string;
  /** Left out, whole records come. */
  select?: string[];
}

const quoted = (text: string): string => `'${text.replaceAll("'", "''")}'`;

function urlOf(feed: Feed, { name }: Resource, { filters, orderBy, select }: Query): string {
  const vendor = VENDORS[feed.kind];
  const { origin, pathname, searchParams } = new URL(feed.url);
  const isProperty = name === 'Property';
  const isReplication = feed.kind === 'bridge' && name !== 'OpenHouse' && orderBy !== undefined;
  const pageSize = select ? KEYS_PER_PAGE : RECORDS_PER_PAGE;
  const operators = isProperty && searchParams.get('$filter');
  const options = {
    $filter: [
      feed.originatingSystem && `OriginatingSystemName eq ${quoted(feed.originatingSystem)}`,
      operators && `(${operators})`,
      ...filters,
    ]
      .filter(Boolean)
      .join(' and '),
    $select: select?.join(),
    $expand: isProperty && !select && vendor.expandsMedia && 'Media',
    $orderby: vendor.takesOrderBy && orderBy,
    $top:
      vendor.takesTopAsPageSize &&
      (feed.kind === 'bridge' && !isReplication ? BRIDGE_PAGE : pageSize),
  };
  const query = Object.entries(options).flatMap(([option, value]) =>
    value ? `${option}=${encodeURIComponent(value)}` : [],
  );
  const path = [pathname.replace(/\/$/, ''), name, ...(isReplication ? ['replication'] : [])];
  return `${origin}${path.join('/')}?${query.join('&')}`;
}

/** MLS Grid tells of a deletion by sending the record with this false, so changes must not ask for it. */
const viewable = ({ kind }: Feed): string | false => kind === 'mlsgrid' && 'MlgCanView eq true';

export function changesUrl(
  feed: Feed,
  resource: Resource,
  cursor: string | null,
  isFirstLoad: boolean,
): string {
  const { timestamp } = VENDORS[feed.kind];
  // Not `gt`: more records may since have taken the cursor's own timestamp.
  const changed = `${timestamp} ge ${cursor}`;
  const timesPhotosApart = feed.kind === 'trestle' && resource.name === 'Property';
  const since = timesPhotosApart ? `(${changed} or PhotosChangeTimestamp ge ${cursor})` : changed;
  return urlOf(feed, resource, {
    filters: [cursor && since, isFirstLoad && viewable(feed)],
    orderBy: timestamp,
  });
}

export function keysUrl(feed: Feed, resource: Resource): string {
  const select = [resource.keyField, VENDORS[feed.kind].timestamp];
  return urlOf(feed, resource, { filters: [viewable(feed)], orderBy: resource.keyField, select });
}

export function lookUpUrl(feed: Feed, resource: Resource, field: string, values: string[]): string {
  const any = values.map((value) => `${field} eq ${quoted(value)}`).join(' or ');
  return urlOf(feed, resource, { filters: [values.length > 1 ? `(${any})` : any] });
}
