// A record is read as a row of a file would be. Only the fields named here are ever looked at.
import { isOnMarket, type ListedBy } from '@open-house/contract/listings/listing';
import { MAX_PHOTOS } from '@open-house/contract/listings/listing-input';
import { foldName } from '../../files/fold-name';
import { CodeBook } from '../listing-imports/codes';
import { sampleColumns } from '../listing-imports/column-values';
import { matchColumns } from '../listing-imports/columns';
import type { OpenHouseCells } from '../listing-imports/dates';
import { readMayShowOnline } from '../listing-imports/read-facts';
import { publicOpenHouse, readRow, type FileHome } from '../listing-imports/read-row';
import type { Fields } from '../listing-imports/reso-records';
import { isFields, toCell } from '../listing-imports/reso-values';
import { RowReader } from '../listing-imports/row-reader';
import { firstPhone, toEmail, toMemberId } from './members';
import { textOf, type FeedRecord } from './resource';
import type { Medium, Member } from './tables';

// prettier-ignore
const HEADER = [
  'ListingId', 'StandardStatus', 'PropertyType', 'PropertySubType', 'ListPrice', 'PublicRemarks',
  'UnparsedAddress', 'StreetNumber', 'StreetDirPrefix', 'StreetName', 'StreetSuffix', 'StreetDirSuffix',
  'UnitNumber', 'City', 'StateOrProvince', 'PostalCode', 'Latitude', 'Longitude', 'SubdivisionName',
  'BedroomsTotal', 'BathroomsFull', 'BathroomsThreeQuarter', 'BathroomsHalf', 'BathroomsTotalInteger',
  'LivingArea', 'YearBuilt', 'WaterfrontYN', 'AssociationYN', 'AssociationFee', 'AssociationFeeFrequency',
  'TaxAnnualAmount', 'LotSizeSquareFeet', 'LotSizeAcres', 'ParkingTotal', 'OnMarketDate',
  'InternetEntireListingDisplayYN', 'InternetAddressDisplayYN',
  'OpenHouseDate', 'OpenHouseStartTime', 'OpenHouseEndTime', 'OpenHouseType', 'OpenHouseStatus',
];
const IF_BLANK: Record<string, string> = {
  OnMarketDate: 'ListingContractDate',
  ParkingTotal: 'GarageSpaces',
};
const COLUMNS = matchColumns(sampleColumns(HEADER, []));

const cellsOf = (fields: Fields): string[] =>
  HEADER.map((name) => toCell(fields[name] ?? fields[IF_BLANK[name] ?? name]));

export interface FeedHome {
  key: string;
  /** Missing if it is gone, or no home that could be listed here. */
  given?: FileHome;
  /** Why not, if the feed has it on the market. */
  problem?: string;
  isGone: boolean;
  mayDisplay: boolean;
  /** On the market, and for the public to see. */
  isOffered: boolean;
  memberId: string;
  agentEmail: string | null;
  credit: ListedBy;
  media: Medium[];
}

/** A list comes as an array, or as one string with commas. */
const wordsIn = (list: unknown): string[] =>
  [list]
    .flat()
    .flatMap((item) => textOf(item).split(','))
    .map(foldName)
    .filter(Boolean);

function isPublicPhoto({ MediaCategory, Permission, MediaURL }: Fields): boolean {
  const permissions = wordsIn(Permission);
  const isPublic =
    permissions.length === 0 || permissions.some((word) => word === 'public' || word === 'idx');
  const isPhoto = ['', 'photo', 'image'].includes(foldName(textOf(MediaCategory)));
  return (
    isPublic &&
    !permissions.includes('private') &&
    isPhoto &&
    /^https?:/i.test(toCell(MediaURL)) &&
    URL.canParse(toCell(MediaURL))
  );
}

export function mediaOf({ Media }: Fields): Medium[] {
  return [Media]
    .flat()
    .filter(isFields)
    .filter(isPublicPhoto)
    .sort((a, b) => Number(a.Order) - Number(b.Order))
    .slice(0, MAX_PHOTOS)
    .map(({ MediaKey, MediaModificationTimestamp, MediaURL }) => {
      const url = new URL(toCell(MediaURL)).href;
      return { id: `${textOf(MediaKey) || url} ${textOf(MediaModificationTimestamp)}`, url };
    });
}

function creditOf(fields: Fields, member: Member | undefined): ListedBy {
  const { ListAgentPreferredPhone, ListAgentDirectPhone, ListAgentOfficePhone, ListOfficePhone } =
    fields;
  return {
    name: textOf(fields.ListAgentFullName) || member?.name || 'The listing agent',
    brokerage: textOf(fields.ListOfficeName) || 'Firm not given',
    phone: firstPhone(
      ListAgentPreferredPhone,
      ListAgentDirectPhone,
      member?.phone,
      ListAgentOfficePhone,
      ListOfficePhone,
    ),
  };
}

export function readProperty(
  record: FeedRecord,
  regions: string[],
  members: Map<string, Member>,
): FeedHome {
  const fields = record.fields ?? {};
  const isGone =
    !record.fields || fields.MlgCanView === false || fields.StandardStatus === 'Delete';
  const cells = cellsOf(fields);
  const row = new RowReader(cells, COLUMNS);
  const codeBook = new CodeBook();
  const read = readRow(
    { number: 0, cells },
    { width: cells.length, columns: COLUMNS, codeBook, choices: {}, regions, isDayFirst: false },
  );
  const status = codeBook.read('status', row.text('status'));
  const mayDisplay =
    readMayShowOnline(row) &&
    (fields.MlgCanUse === undefined || wordsIn(fields.MlgCanUse).includes('idx'));
  const isForSale =
    !isGone && mayDisplay && status !== undefined && status !== 'skip' && isOnMarket(status);
  const member = members.get(textOf(fields.ListAgentKey));
  return {
    key: record.key,
    ...('facts' in read
      ? !isGone && { given: { ...read, openHouses: [], mayShowOnline: mayDisplay } }
      : isForSale && { problem: read.reason }),
    isGone,
    mayDisplay,
    isOffered: isForSale && 'facts' in read,
    memberId: toMemberId(fields.ListAgentMlsId) || (member?.memberId ?? ''),
    agentEmail: toEmail(fields.ListAgentEmail),
    credit: creditOf(fields, member),
    media: mediaOf(fields),
  };
}

/** Nothing unless it is public and still on. */
export const readOpenHouse = (fields: Fields): OpenHouseCells | undefined =>
  fields.MlgCanView === false
    ? undefined
    : publicOpenHouse(new RowReader(cellsOf(fields), COLUMNS)).find(
        ({ isCancelled }) => !isCancelled,
      );
