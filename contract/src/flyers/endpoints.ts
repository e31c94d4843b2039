import { defineEndpoints } from '../core/endpoint';

export const flyersApi = defineEndpoints({
  print: {
    method: 'GET',
    path: '/listings/:listingId/flyer.pdf',
    summary: "A one-page flyer, with a QR code of the home's page",
    access: 'listingParty',
    download: 'application/pdf',
  },
});
