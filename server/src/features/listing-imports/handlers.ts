import { HOUR } from '@open-house/contract/core/time';
import { listingImportsApi } from '@open-house/contract/listing-imports/endpoints';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { verifiedAgent } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { readAgentRegions } from '../agents/regions';
import type { ImportRequest } from './batches';
import { previewImport } from './preview';
import type { ListingFile } from './read-file';
import { runImport } from './run-import';

const FILES_READ: RateLimit = { name: 'listing-imports', tries: 600, per: HOUR };

async function readUpload(context: ImportRequest): Promise<ListingFile> {
  await rateLimit(context, FILES_READ, context.caller.id);
  const regions = await readAgentRegions(context);
  return context.offThread('readListingFile', context.file.bytes, context.input, regions);
}

export const listingImports = defineFeature(listingImportsApi, {
  access: { verifiedAgent },
  handlers: {
    preview: async (context) => previewImport(context, await readUpload(context)),
    run: async (context) => runImport(context, await readUpload(context)),

    async progress({ db, caller }) {
      const running = db
        .selectFrom('runningImports')
        .select('share')
        .where('agentId', '=', caller.id);
      return (await running.executeTakeFirst()) ?? { share: null };
    },
  },
});
