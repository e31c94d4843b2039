import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { id, REQUIRED } from '../core/fields';

export const ecardsApi = defineEndpoints({
  setPhoto: {
    method: 'PUT',
    path: '/me/ecard/photo',
    summary: 'Put an uploaded photo on your eCard, or take it off with null',
    access: 'verifiedAgent',
    input: object({ photoId: id.defined(REQUIRED) }),
    topics: ['accounts'],
  },
  picture: {
    method: 'GET',
    path: '/ecards/:agentCode/picture',
    summary: "A verified agent's eCard as a picture, with its QR code",
    access: 'cardViewer',
    download: 'image/png',
  },
  vcard: {
    method: 'GET',
    path: '/ecards/:agentCode/vcard',
    summary: "A verified agent's eCard as a contact to save",
    access: 'cardViewer',
    download: 'text/vcard',
  },
});
