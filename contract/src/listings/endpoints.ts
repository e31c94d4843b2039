import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { refusal } from '../core/errors';
import {
  choice,
  CHOOSE_ONE,
  decimal,
  money,
  REQUIRED,
  shortCode,
  text,
  wholeNumber,
  zip,
} from '../core/fields';
import { reply } from '../core/reply';
import { state } from '../core/states';
import { valuesOf } from '../core/words';
import { listing, LISTING_STATUSES, PROPERTY_TYPES } from './listing';

export const SELLER_CODE_LENGTH = 8;

export const UNKNOWN_INVITATION = refusal(
  422,
  'unknown_invitation',
  'That code is wrong, used or expired. Ask your agent for a new one.',
);

const listingInput = object({
  address: text(200).required(REQUIRED),
  city: text(80).required(REQUIRED),
  state: state.required(CHOOSE_ONE),
  zip: zip.when('status', ([status], schema) =>
    status === 'draft' ? schema : schema.required(REQUIRED),
  ),
  price: money.required(REQUIRED).notOneOf(['0'], 'Price must be greater than 0.'),
  beds: wholeNumber(0, 200),
  baths: decimal(0, 200),
  type: choice(valuesOf(PROPERTY_TYPES)).required(CHOOSE_ONE),
  description: text(5000),
  status: choice(valuesOf(LISTING_STATUSES)).required(CHOOSE_ONE),
  lat: decimal(-90, 90),
  lng: decimal(-180, 180),
});

export const listingsApi = defineEndpoints({
  create: {
    method: 'POST',
    path: '/listings',
    summary: 'List a home',
    access: 'verifiedAgent',
    input: listingInput,
    output: listing,
    topics: ['listings'],
  },
  inviteSeller: {
    method: 'POST',
    path: '/listings/:listingId/seller-invites',
    summary: 'Make a one-time code that links the seller',
    access: 'listingAgent',
    output: object({ code: reply.text }),
  },
  acceptInvite: {
    method: 'POST',
    path: '/me/seller-links',
    summary: "Become a listing's seller",
    access: 'consumer',
    input: object({ code: shortCode(SELLER_CODE_LENGTH).required(REQUIRED) }),
    topics: ['listings'],
  },
});
