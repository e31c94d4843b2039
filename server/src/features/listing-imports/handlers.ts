import { HOUR } from '@open-house/contract/core/time';
import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import type { Task } from '../../tasks/task';
import type { ImportRequest } from './batches';
import { importPreview, listingImport } from './tasks';

const FILES_READ: RateLimit = { name: 'listing-imports', tries: 600, per: HOUR };

async function inWorker<Result>(context: ImportRequest, task: Task<ImportRequest, Result>) {
  await rateLimit(context, FILES_READ, context.caller.id);
  return runTask(context, task, { file: context.file, input: context.input });
}

export const listingImports = defineFeature(listingImportsApi, {
  access: { verifiedAgent },
  handlers: {
    preview: (context) => inWorker(context, importPreview),
    run: (context) => inWorker(context, listingImport),

    async progress({ db, caller }) {
      const running = db
        .selectFrom('runningImports')
        .select('share')
        .where('agentId', '=', caller.id);
      return (await running.executeTakeFirst()) ?? { share: null };
    },
  },
  tasks: [importPreview, listingImport],
});
