import { defineEndpoints } from '../core/endpoint';

export const guestMessagesApi = defineEndpoints({
  photo: {
    method: 'GET',
    path: '/guest-threads/:linkToken/messages/:photoMessageId/photo/:size',
    summary: 'A photo that a host sent to a guest, `small` or `large`',
    access: 'guestPhotoReader',
    download: 'image/jpeg',
  },
  pdf: {
    method: 'GET',
    path: '/guest-threads/:linkToken/messages/:pdfMessageId/pdf',
    summary: 'A PDF that a host sent to a guest',
    access: 'guestPdfReader',
    download: 'application/pdf',
  },
});
