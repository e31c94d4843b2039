import { drawRecord } from '../features/compliance/draw-record';
import { readContactFile } from '../features/contacts/read-file';
import { drawSign } from '../features/door/draw-sign';
import { drawCard } from '../features/ecards/draw-card';
import { readListingFile } from '../features/listing-imports/read-file';
import { drawReport } from '../features/reports/pdf/draw-report';

/** Work that would hold up other requests. Each takes and gives plain data, and has no database. */
export const TASKS = {
  drawCard,
  drawRecord,
  drawReport,
  drawSign,
  readContactFile,
  readListingFile,
};

export type Tasks = typeof TASKS;
