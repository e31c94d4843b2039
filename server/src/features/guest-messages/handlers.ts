import { guestMessagesApi } from '@open-house/contract/guest-messages/endpoints';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { loadAttachment } from '../messages/attachments';
import { guestInThread } from './guest-thread';
import { namePage } from './name-page';
import { reportPage } from './report-page';
import { threadPage } from './thread-page';

export const guestMessages = defineFeature(guestMessagesApi, {
  access: { guestInThread },
  handlers: {
    photo: ({ request, visitId }) => loadAttachment(request, 'photo', visitId),
    pdf: ({ request, visitId }) => loadAttachment(request, 'pdf', visitId),
  },
  pages: definePages(threadPage, namePage, reportPage),
});
