import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { consumerOrVerifiedAgent } from '../../access/roles';
import { requirePdf } from '../../files/require-pdf';
import { defineFeature } from '../../http/feature';
import { runTask } from '../../tasks/run-task';
import { listingAgent, listingSide, ownHomesOnly } from '../listings/access';
import { documentReader, documentRecipient, itemAgent, itemSide } from './access';
import { acknowledge, anonymousRecordFiled } from './acknowledge';
import { readChecklist, readItem } from './checklist';
import { pageOfCopies } from './copies';
import { deliver } from './deliver';
import { attachDocument, readDocument, removeDocument, versionsOf } from './documents';
import { addItem, changeItem, editItem, removeItem, updateItem, withItem } from './items';
import { lapsesOfBuyers } from './lapses';
import { addPaperRecord, pageOfRecords, removePaperRecord } from './records';
import { brokersRecord } from './tasks';

export const compliance = defineFeature(complianceApi, {
  access: {
    consumerOrVerifiedAgent,
    listingAgent: ownHomesOnly(listingAgent),
    listingSide: ownHomesOnly(listingSide),
    itemAgent,
    itemSide,
    documentReader,
    documentRecipient,
  },
  handlers: {
    checklist: readChecklist,
    exportRecord: (context) => runTask(context, brokersRecord, { listing: context.listing }),

    addItem,
    item: async (context) => ({
      ...(await readItem(context)),
      listing: context.listing,
      documents: await versionsOf(context, [context.item.id]),
    }),
    editItem: (request) => changeItem(request, editItem),
    setApplicable: (request) =>
      changeItem(request, (context) => updateItem(context, context.input)),
    removeItem: (request) => changeItem(request, removeItem),

    async attach(request) {
      await requirePdf(request, request.file);
      return changeItem(request, attachDocument);
    },
    removeDocument: (request) => changeItem(request, removeDocument),
    deliver: (request) => withItem(request, deliver),
    download: readDocument,

    records: (context) => pageOfRecords(context, context.input.cursor),
    recordPaper: (request) => changeItem(request, addPaperRecord),
    removeRecord: (request) => changeItem(request, removePaperRecord),

    myCopies: pageOfCopies,
    myCopy: ({ copy }) => copy,
    acknowledge: (request) => withItem(request, acknowledge),
  },
  jobs: [anonymousRecordFiled],
  tasks: [brokersRecord],
  subscriptions: lapsesOfBuyers,
});
