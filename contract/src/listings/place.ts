import type { InferType } from 'yup';
import { reply } from '../core/reply';
import { listingBrief } from './listing';

/** Where a home is, whether or not it is listed here. */
export const homePlace = listingBrief
  .pick(['address', 'city', 'state', 'zip', 'lat', 'lng', 'timeZone'])
  .shape({
    /** Its listing's. */
    id: reply.textOrNull,
  });
export type HomePlace = InferType<typeof homePlace>;
