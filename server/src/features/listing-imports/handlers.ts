import { HOUR } from '@open-house/contract/core/time';
import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { importPreview, listingImport } from './tasks';
import { expireUploads, keepUpload, renewUpload } from './uploads';

const FILES_READ: RateLimit = { name: 'listing-imports', tries: 600, per: HOUR };

export const listingImports = defineFeature(listingImportsApi, {
  access: { verifiedAgent },
  handlers: {
    async preview({ file, input, ...context }) {
      await rateLimit(context, FILES_READ, context.caller.id);
      const preview = await runTask(context, importPreview, { file, input });
      await keepUpload(context, file.fileId);
      return preview;
    },

    async run({ file, input, ...context }) {
      await rateLimit(context, FILES_READ, context.caller.id);
      return runTask(context, listingImport, { file, input });
    },

    async previewUploaded({ input, ...context }) {
      await rateLimit(context, FILES_READ, context.caller.id);
      const file = await renewUpload(context, input.uploadId);
      return runTask(context, importPreview, { file, input });
    },

    async runUploaded({ input, ...context }) {
      await rateLimit(context, FILES_READ, context.caller.id);
      const file = await renewUpload(context, input.uploadId);
      return runTask(context, listingImport, { file, input });
    },

    async progress({ db, caller }) {
      const running = db
        .selectFrom('runningImports')
        .select('share')
        .where('agentId', '=', caller.id);
      return (await running.executeTakeFirst()) ?? { share: null };
    },
  },
  jobs: [expireUploads],
  tasks: [importPreview, listingImport],
});
