import { closingFilesApi } from '@open-house/contract/closing-files/endpoints';
import { on } from '../../domain-events';
import { requirePdf } from '../../files/require-pdf';
import { defineFeature } from '../../http/feature';
import { atomically } from '../../services';
import { accountDeleted } from '../accounts/domain-events';
import { closingParty } from '../closings/access';
import { buyingSideCleared } from '../closings/domain-events';
import { announceClosing, changeClosing } from '../closings/guarded-closing';
import { fileKeeper, loadFile, mayChange, visibleFiles } from './access';
import { attachFile, clearBuyersFiles, forgetPrivateFiles, removeFiles } from './files';

export const closingFiles = defineFeature(closingFilesApi, {
  access: { closingParty, fileKeeper },
  handlers: {
    async list(context) {
      const files = await visibleFiles(context);
      return { files: files.map((file) => ({ ...file, mayChange: mayChange(context, file) })) };
    },

    async attach(request) {
      await requirePdf(request, request.file);
      return changeClosing(request, attachFile);
    },

    download: (context) => loadFile(context, context.params.closingFileId),

    share: (request) =>
      atomically(request, async (context) => {
        const { db, closing, closingFile, input } = context;
        await db.updateTable('closingFiles').set(input).where('id', '=', closingFile.id).execute();
        await announceClosing(context, closing);
      }),

    remove: (request) =>
      atomically(request, async (context) => {
        await removeFiles(context, { id: context.closingFile.id });
        await announceClosing(context, context.closing);
      }),
  },
  subscriptions: [
    on(buyingSideCleared, clearBuyersFiles),
    on(accountDeleted, (context, { user }) => forgetPrivateFiles(context, user.id)),
  ],
});
