import { object } from 'yup';
import { MAX_DOCUMENT_MEGABYTES } from '../compliance/document';
import { defineEndpoints } from '../core/endpoint';
import { CHOOSE_ONE, yesNo } from '../core/fields';
import { reply } from '../core/reply';
import { closingFile } from './closing-file';

const forParties = { access: 'closingParty', topics: ['closings'] } as const;

export const closingFilesApi = defineEndpoints({
  list: {
    ...forParties,
    method: 'GET',
    path: '/closings/:closingId/files',
    summary: "Your side's files, and those that the other side has shared",
    output: object({ files: reply.list(closingFile) }),
  },
  attach: {
    ...forParties,
    method: 'POST',
    path: '/closings/:closingId/milestones/:milestoneId/files',
    summary: 'Attach a PDF to a step, for your own side',
    upload: { maxMegabytes: MAX_DOCUMENT_MEGABYTES },
    output: object({ id: reply.text }),
  },
  download: {
    method: 'GET',
    path: '/closings/:closingId/files/:closingFileId',
    summary: "One of a closing's files",
    access: 'closingParty',
    download: 'application/pdf',
  },
  share: {
    ...forParties,
    method: 'PUT',
    path: '/closings/:closingId/files/:closingFileId/shared',
    summary: 'Show a file to the other side, or stop',
    access: 'fileKeeper',
    input: object({ isShared: yesNo.required(CHOOSE_ONE) }),
  },
  remove: {
    ...forParties,
    method: 'DELETE',
    path: '/closings/:closingId/files/:closingFileId',
    summary: 'Remove a file',
    access: 'fileKeeper',
  },
});
