import type { DisclosureDocument } from '@open-house/contract/compliance/document';
import { FACT_QUESTIONS } from '@open-house/contract/compliance/facts';
import {
  describeBasis,
  describeProgress,
  describeSource,
  groupItems,
  isOutstanding,
  ITEM_STATUSES,
  NOT_REVIEWED,
  type Checklist,
  type ComplianceItem,
} from '@open-house/contract/compliance/item';
import {
  describeWhen,
  LAPSES,
  RECORD_KINDS,
  type DisclosureRecord,
} from '@open-house/contract/compliance/record';
import { STAGES } from '@open-house/contract/compliance/rule';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { formatDate, formatTime, type Instant } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { formatAddress, type ListingBrief } from '@open-house/contract/listings/listing';
import { renderPdf, type Pdf } from '../../pdf/pdf';
import { writeTable, type TableColumn } from '../../pdf/table';

const TITLE = 'Disclosure record';
const SMALL_PRINT = { size: 8, color: 'muted' } as const;

interface BrokersRecord {
  listing: ListingBrief;
  checklist: Checklist;
  /** Oldest first. */
  documents: (DisclosureDocument & { itemId: string })[];
  records: DisclosureRecord[];
  exportedBy: string;
  now: Instant;
}

const ITEM_COLUMNS: TableColumn<ComplianceItem>[] = [
  {
    title: 'Item',
    share: 5,
    cell: (item) => [
      { text: item.title, face: 'bold' },
      { text: describeBasis(item), ...SMALL_PRINT },
      { text: item.rule ? describeSource(item.rule) : '', ...SMALL_PRINT },
    ],
  },
  { title: 'Due', share: 3, cell: ({ stage }) => STAGES[stage] },
  {
    title: 'Status',
    share: 3,
    cell: (item) => [
      { text: isOutstanding(item) ? 'Outstanding' : '', face: 'bold', color: 'warning' },
      { text: ITEM_STATUSES[item.status] },
    ],
  },
];

function recordColumns(timeZone: string): TableColumn<DisclosureRecord>[] {
  return [
    { title: 'When', share: 6, cell: (record) => describeWhen(record, timeZone) },
    {
      title: 'What',
      share: 10,
      cell: ({ kind, lapse }) => [
        { text: RECORD_KINDS[kind] },
        { text: lapse ? LAPSES[lapse] : '', ...SMALL_PRINT },
      ],
    },
    { title: 'Who', share: 6, cell: ({ person }) => person ?? '' },
    { title: 'Version', share: 2, align: 'right', cell: ({ version }) => String(version ?? '–') },
  ];
}

function writeHeading(pdf: Pdf, text: string, size: number): void {
  pdf.addSpace(20);
  pdf.makeRoom(110);
  pdf.write(text, { face: 'heading', size });
  pdf.addSpace(4);
}

function writeChecklist(pdf: Pdf, { items, missingFacts }: Checklist): void {
  writeHeading(pdf, describeProgress(items), 15);
  pdf.write(NOT_REVIEWED, { size: 9, color: 'muted' });
  for (const fact of missingFacts)
    pdf.write(`Not answered, so items may be missing: ${FACT_QUESTIONS[fact]}`, {
      size: 9,
      color: 'warning',
    });
  pdf.addSpace(4);
  writeTable(pdf, ITEM_COLUMNS, items);
}

function writeVersion(
  pdf: Pdf,
  { version, fileName, attachedAt, sha256 }: DisclosureDocument,
  timeZone: string,
): void {
  pdf.write(
    dotted(`Version ${version}`, fileName, `attached ${formatDate(attachedAt, timeZone)}`),
    { size: 9 },
  );
  pdf.write(`SHA-256 ${sha256}`, SMALL_PRINT);
  pdf.addSpace(3);
}

export async function drawRecord({
  listing,
  checklist,
  documents,
  records,
  exportedBy,
  now,
}: BrokersRecord): Promise<FileContent> {
  const { timeZone } = listing;
  const items = groupItems(checklist.items).flatMap((group) => group.items);
  const footer = dotted(TITLE, formatAddress(listing));

  const bytes = await renderPdf({ title: footer, footer }, (pdf) => {
    pdf.write(TITLE, { face: 'bold', size: 11, color: 'action' });
    pdf.write(formatAddress(listing), { face: 'heading', size: 21 });
    pdf.addSpace(4);
    pdf.write(
      `Exported by ${exportedBy} on ${formatDate(now, timeZone)} at ${formatTime(now, timeZone)}. Times are local to the home.`,
      { size: 9, color: 'muted' },
    );
    writeChecklist(pdf, { ...checklist, items });

    for (const { id, title } of items) {
      const versions = documents.filter(({ itemId }) => itemId === id);
      const history = records.filter(({ itemId }) => itemId === id);
      if (versions.length + history.length === 0) continue;
      writeHeading(pdf, title, 12);
      for (const version of versions) writeVersion(pdf, version, timeZone);
      writeTable(pdf, recordColumns(timeZone), history);
    }
  });
  return { name: `${TITLE} for ${listing.address}.pdf`, bytes };
}
