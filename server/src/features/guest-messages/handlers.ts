import { guestMessagesApi } from '@open-house/contract/guest-messages/endpoints';
import { defineFeature } from '../../http/feature';
import { definePages } from '../../pages/define-pages';
import { guestAttachmentReader } from './guest-thread';
import { namePage } from './name-page';
import { reportPage } from './report-page';
import { threadPage } from './thread-page';

export const guestMessages = defineFeature(guestMessagesApi, {
  access: {
    guestPhotoReader: guestAttachmentReader('photo'),
    guestPdfReader: guestAttachmentReader('pdf'),
  },
  handlers: {
    photo: ({ attachment }) => attachment,
    pdf: ({ attachment }) => attachment,
  },
  pages: definePages(threadPage, namePage, reportPage),
});
