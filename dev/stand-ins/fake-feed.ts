// A RESO Web API with each vendor's paging, tokens and refusals, as their documents describe them.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import type { Feed } from '../../server/src/features/listing-feed/vendors';
import { parseFilter, type Row } from './odata-filter';

const KEYS = { Property: 'ListingKey', OpenHouse: 'OpenHouseKey', Member: 'MemberKey' };
type Resource = keyof typeof KEYS;

const ROOTS = {
  reso: '/odata',
  mlsgrid: '/v2',
  bridge: '/api/v2/OData/test',
  trestle: '/trestle/odata',
};
const SYSTEM = 'testmls';

interface Request {
  url: URL;
  headers: IncomingHttpHeaders;
}

export class FakeFeed {
  readonly records: Record<Resource, Map<string, Row>> = {
    Property: new Map(),
    OpenHouse: new Map(),
    Member: new Map(),
  };
  readonly requests: Request[] = [];
  readonly issuedTokens = new Set<string>();
  /** The rows behind each skip token. Clearing it makes every next link stale. */
  readonly walks = new Map<string, Row[]>();
  largestPage = Infinity;
  /** Such links count rows afresh for each page, and so can pass one by. */
  pagesBySkip: boolean;
  photo: Uint8Array = new Uint8Array();
  /** Runs before each reply, and gives true if it has dealt with the request itself. */
  fault?: (request: Request, response: ServerResponse) => unknown;
  origin = '';

  private lastChange = Date.UTC(2026, 0, 1);
  private readonly server = createServer(
    (request, response) => void this.answer(request, response),
  );

  constructor(private readonly kind: Feed['kind']) {
    this.pagesBySkip = kind === 'reso';
  }

  async start(): Promise<Feed> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    const { kind } = this;
    if (kind !== 'trestle') this.issuedTokens.add('feed-token');
    const token = kind === 'trestle' ? 'client:secret' : 'feed-token';
    return {
      kind,
      token,
      url: this.origin + ROOTS[kind],
      originatingSystem: kind === 'mlsgrid' ? SYSTEM : undefined,
    };
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  /** Adds a record or changes some of its fields, as the newest change unless it has a timestamp. */
  put(resource: Resource, fields: Row): void {
    const key = String(fields[KEYS[resource]]);
    const stamp = fields.ModificationTimestamp ?? new Date((this.lastChange += 1000)).toISOString();
    this.records[resource].set(key, {
      ...(this.kind === 'mlsgrid' && {
        OriginatingSystemName: SYSTEM,
        MlgCanView: true,
        MlgCanUse: ['IDX'],
      }),
      ...this.records[resource].get(key),
      ...fields,
      // At Bridge the listing service's own timestamp does not follow every change.
      ...(this.kind === 'bridge'
        ? { BridgeModificationTimestamp: stamp, ModificationTimestamp: '2020-01-01T00:00:00Z' }
        : { ModificationTimestamp: stamp }),
    });
  }

  private async answer(incoming: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const request = { url: new URL(incoming.url ?? '', this.origin), headers: incoming.headers };
    const { url, headers } = request;
    this.requests.push(request);
    if (this.fault?.(request, response)) return;
    if (url.pathname === '/trestle/oidc/connect/token')
      return this.issueToken(await text(incoming), response);
    if (url.pathname.startsWith('/media/')) {
      const isAllowed =
        this.kind !== 'mlsgrid' || this.issuedTokens.has(headers['user-agent'] ?? '');
      return isAllowed ? response.end(this.photo) : response.writeHead(403).end();
    }
    if (!this.issuedTokens.has(headers.authorization?.replace('Bearer ', '') ?? ''))
      return response.writeHead(401).end();
    try {
      return this.sendPage(request, response);
    } catch (error) {
      return response.writeHead(400).end(JSON.stringify({ error: { message: String(error) } }));
    }
  }

  private issueToken(body: string, response: ServerResponse): unknown {
    const form = new URLSearchParams(body);
    const given = ['grant_type', 'scope', 'client_id', 'client_secret'].map((name) =>
      form.get(name),
    );
    if (given.join() !== 'client_credentials,api,client,secret')
      return response.writeHead(400).end();
    const token = randomUUID();
    this.issuedTokens.add(token);
    return response.end(JSON.stringify({ access_token: token, expires_in: 28_800 }));
  }

  private find({ url: { pathname, searchParams: query }, headers }: Request): Row[] {
    const [resource, replication] = pathname.slice(ROOTS[this.kind].length + 1).split('/');
    const [filter, top] = [query.get('$filter') ?? '', Number(query.get('$top'))];
    const isRefused = {
      reso: false,
      trestle: top > 1000,
      bridge:
        top > (replication ? 2000 : 200) ||
        query.has('$expand') ||
        (replication && query.has('$orderby')),
      mlsgrid:
        top > (query.has('$expand') ? 1000 : 5000) ||
        !headers['accept-encoding']?.includes('gzip') ||
        !filter.includes('OriginatingSystemName') ||
        /Key eq/.test(filter),
    }[this.kind];
    if (isRefused) throw new Error('This vendor does not take that query.');
    const order =
      query.get('$orderby') ??
      (this.kind === 'mlsgrid' ? 'ModificationTimestamp' : KEYS[resource as Resource]);
    return [...this.records[resource as Resource].values()]
      .filter(parseFilter(filter))
      .sort((a, b) => (String(a[order]) < String(b[order]) ? -1 : 1))
      .slice(0, this.kind === 'reso' && top ? top : undefined);
  }

  private sendPage(request: Request, response: ServerResponse): unknown {
    const { url, headers } = request;
    const query = url.searchParams;
    const [token, offset] = query.get('$skiptoken')?.split('.') ?? [];
    const rows = token ? this.walks.get(token) : this.find(request);
    if (!rows) return response.writeHead(410).end();
    const asked =
      this.kind === 'reso'
        ? /maxpagesize=(\d+)/.exec(String(headers.prefer))?.[1]
        : query.get('$top');
    const from = Number(offset ?? query.get('$skip'));
    const to = from + Math.min(Number(asked ?? 10), this.largestPage);

    const next = new URL(url);
    const walk = token ?? randomUUID();
    if (this.pagesBySkip) next.searchParams.set('$skip', String(to));
    else next.searchParams.set('$skiptoken', `${walk}.${to}`);
    // A full page has a next link, even if that page then turns out empty.
    const hasMore = to <= rows.length;
    if (hasMore) this.walks.set(walk, rows);
    const isInHeader = url.pathname.endsWith('/replication');
    if (hasMore && isInHeader) response.setHeader('link', `<${next.href}>; rel="next"`);

    const selected = query.get('$select')?.split(',');
    const value = rows.slice(from, to).map((row) =>
      selected
        ? Object.fromEntries(selected.map((name) => [name, row[name]]))
        : {
            ...row,
            ...(this.kind !== 'bridge' && !query.has('$expand') && { Media: undefined }),
          },
    );
    const body = JSON.stringify({
      value,
      ...(hasMore && !isInHeader && { '@odata.nextLink': next.href }),
    });
    return this.kind === 'mlsgrid'
      ? response.setHeader('content-encoding', 'gzip').end(gzipSync(body))
      : response.end(body);
  }
}

/** A house for sale, whose key, number and address follow from `n`. */
export const property = (n: number, fields: Row = {}): Row => ({
  ListingKey: `K${n}`,
  ListingId: `MLS${n}`,
  StandardStatus: 'Active',
  PropertyType: 'Residential',
  PropertySubType: 'Single Family Residence',
  UnparsedAddress: `${n} Feed Street`,
  City: 'Salem',
  StateOrProvince: 'MA',
  PostalCode: '01970',
  Latitude: 42.52,
  Longitude: -70.9,
  ListPrice: 600_000,
  BedroomsTotal: 3,
  BathroomsFull: 2,
  LivingArea: 1600,
  PublicRemarks: 'A bright house near the common.',
  ListAgentKey: 'M1',
  ListAgentMlsId: 'BB100',
  ListAgentFullName: 'Lena Lister',
  ListAgentDirectPhone: '978-555-0134',
  ListOfficeName: 'Wharf Realty',
  ...fields,
});
