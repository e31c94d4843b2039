import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { day, salePrice, text } from '../core/fields';
import { reply } from '../core/reply';
import { figuresInput } from './figures';
import { netSheet, taxedHome } from './net-sheet';

export const netSheetsApi = defineEndpoints({
  get: {
    method: 'GET',
    path: '/listings/:listingId/net-sheet',
    summary: 'What the seller would keep at a price, which is the asking price unless given',
    access: 'listingSide',
    input: object({ price: salePrice, closing: day }),
    output: netSheet.shape({ home: taxedHome, closingOn: reply.text }),
    topics: ['offers', 'listings'],
  },
  saveFigures: {
    method: 'PATCH',
    path: '/listings/:listingId/net-sheet',
    summary: "Enter any of the seller's costs. Every offer's sheet starts from them.",
    access: 'listingSide',
    input: figuresInput,
    topics: ['offers'],
  },
  confirmPlace: {
    method: 'PUT',
    path: '/listings/:listingId/net-sheet/place',
    summary: 'Confirm the county and the town that tax the sale',
    access: 'listingAgent',
    input: object({ county: text(60), town: text(80) }),
    topics: ['offers'],
  },
});
