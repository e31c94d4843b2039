import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import { id, REQUIRED } from '../core/fields';
import { reply } from '../core/reply';
import { importChoices } from './choices';
import { importOutcome, importPreview } from './outcome';

export const MAX_IMPORT_ROWS = 20_000;

export const NO_LISTING_COLUMNS = refusal(
  422,
  'no_listing_columns',
  'No column in that file is named like an address or an MLS number. Say which one it is.',
);

export const UPLOAD_GONE = refusal(
  410,
  'upload_gone',
  'We no longer have that file. Choose it again.',
);

const uploaded = {
  method: 'POST',
  access: 'verifiedAgent',
  input: importChoices.shape({ uploadId: id.required(REQUIRED) }),
  isSlow: true,
} as const;

const uploading = {
  method: 'POST',
  access: 'verifiedAgent',
  upload: { maxMegabytes: 30 },
  input: importChoices,
} as const;

export const listingImportsApi = defineEndpoints({
  preview: {
    ...uploading,
    path: '/listing-imports/preview',
    summary: 'How a file would be read, and what importing it would change',
    output: importPreview,
  },
  run: {
    ...uploading,
    path: '/listing-imports',
    summary: 'Create and update your listings from delimited text, .xlsx or RESO Web API JSON',
    output: importOutcome,
    topics: ['listings', 'events'],
  },
  previewUploaded: {
    ...uploaded,
    path: '/listing-imports/uploaded/preview',
    summary: 'Preview the file of an earlier preview with other choices',
    output: importPreview,
  },
  runUploaded: {
    ...uploaded,
    path: '/listing-imports/uploaded',
    summary: 'Import the file of an earlier preview',
    output: importOutcome,
    topics: ['listings', 'events'],
  },
  progress: {
    method: 'GET',
    path: '/listing-imports/progress',
    summary: 'The share of your running import that is saved, from 0 to 1',
    access: 'verifiedAgent',
    output: object({ share: reply.numberOrNull }),
    topics: ['listings'],
  },
});
