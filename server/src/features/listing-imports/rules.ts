import { listingInput } from '@open-house/contract/listings/listing-input';
import type { Schema } from 'yup';
import type { Home } from './facts';

// The same rules that judge a listing typed into the app.
export const RULES = listingInput.fields as unknown as {
  [Name in keyof Home]: Schema<Home[Name]>;
} & {
  mlsNumber: Schema<string>;
};
