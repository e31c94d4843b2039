import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { dotted, valuesOf } from '@open-house/contract/core/words';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import type { Span } from '@open-house/contract/events/span';
import { IMPORT_FIELDS } from '@open-house/contract/listing-imports/choices';
import {
  MAX_PREVIEW_ROWS,
  type Change,
  type ImportOutcome,
  type ImportPreview,
  type PreviewRow,
} from '@open-house/contract/listing-imports/outcome';
import {
  formatAddress,
  formatFacts,
  LISTING_STATUSES,
  PROPERTY_TYPES,
} from '@open-house/contract/listings/listing';
import { batchesOf } from '../../jobs/batches';
import { timeZoneOf } from '../listings/time-zone';
import { HOMES_PER_BATCH, openFile, planBatch, type ImportRequest } from './batches';
import { EDITABLE_FACTS, type EditableFact, type Home } from './facts';
import { outcomeOf, totalOf } from './outcome';
import type { Plan } from './plan';
import { shorten } from './row-reader';

const BLANK = 'blank';

function formatFact(home: Home, name: EditableFact): string {
  if (name === 'price' || name === 'monthlyFees' || name === 'yearlyTaxes')
    return home[name] === null ? BLANK : formatMoney(home[name]);
  if (name === 'type') return PROPERTY_TYPES[home.type];
  if (name === 'status') return LISTING_STATUSES[home.status];
  const value = home[name];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return shorten(String(value ?? '')) || BLANK;
}

const formatPosition = ({ lat, lng }: Home): string => (lat === null ? BLANK : `${lat}, ${lng}`);

function changesOf({ saved, home, given, conflicts, mlsNumber }: Plan): Change[] {
  if (!saved) return [];
  const asFileHasIt = { ...saved, ...given.facts };
  const changes = EDITABLE_FACTS.filter(
    (name) => home[name] !== saved[name] || conflicts.includes(name),
  ).map((name) => ({
    label: IMPORT_FIELDS[name],
    from: formatFact(saved, name),
    to: formatFact(asFileHasIt, name),
    isHeldBack: home[name] === saved[name],
  }));
  const others = [
    { label: IMPORT_FIELDS.mlsNumber, from: saved.mlsNumber ?? BLANK, to: mlsNumber ?? BLANK },
    { label: 'Map position', from: formatPosition(saved), to: formatPosition(home) },
  ].filter(({ from, to }) => from !== to);
  return [...changes, ...others.map((change) => ({ ...change, isHeldBack: false }))];
}

function toPreviewRow(plan: Plan): PreviewRow {
  const { home } = plan;
  const when = (span: Span): string => formatSpan(span, timeZoneOf(home));
  return {
    row: plan.given.row,
    address: formatAddress(home),
    detail: dotted(formatMoney(home.price), formatFacts(home), LISTING_STATUSES[home.status]),
    changes: changesOf(plan),
    openHouses: plan.openHouses.map(when),
    movedOpenHouses: plan.moves.map(({ event, to }) => ({ from: when(event), to: when(to) })),
    cancelledEvents: plan.cancellations.map((event) => `${EVENT_TYPES[event.type]} ${when(event)}`),
  };
}

/** Plans exactly as the import does, and saves nothing. */
export async function previewImport(context: ImportRequest): Promise<ImportPreview> {
  const file = await openFile(context);
  const { header, columns, codes, lacks, answers, remembersAnswers } = file;
  const used = Object.values(columns);
  const newListings: PreviewRow[] = [];
  const changedListings: PreviewRow[] = [];
  const outcomes: ImportOutcome[] = [];
  for (const homes of batchesOf(file.homes, HOMES_PER_BATCH)) {
    const batch = await planBatch(context, file, homes);
    for (const plan of batch.plans) {
      const list = plan.saved ? changedListings : newListings;
      const isNews = plan.outcome !== 'unchanged' || plan.conflicts.length > 0;
      if (isNews && list.length < MAX_PREVIEW_ROWS) list.push(toPreviewRow(plan));
    }
    outcomes.push(outcomeOf(batch));
  }
  return {
    ...totalOf(file, outcomes),
    uploadId: context.file.fileId,
    header,
    codes,
    columns: valuesOf(IMPORT_FIELDS).flatMap((field) => {
      const column = columns[field];
      return column === undefined ? [] : [{ field, column }];
    }),
    unusedColumns: header.flatMap(({ name }, column) => (used.includes(column) ? [] : name)),
    filledIn: { city: answers.city ?? null, state: answers.state ?? null },
    remembersAnswers,
    lacks,
    newListings,
    changedListings,
  };
}
