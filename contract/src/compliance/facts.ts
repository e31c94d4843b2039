import type { InferType } from 'yup';
import { valuesOf } from '../core/words';
import { listingInput } from '../listings/listing-input';

/** What disclosures turn on, besides the state and the type of home, as the agent is asked it. */
export const FACT_QUESTIONS = {
  yearBuilt: 'Year built',
  hasHoa: 'Is it in a homeowners association?',
  hasSeptic: 'Does it have a septic system or cesspool?',
  hasWell: 'Does it have a private well?',
  isWaterfront: 'Is it on or near the water?',
};
export type Fact = keyof typeof FACT_QUESTIONS;

export const homeFacts = listingInput.pick(valuesOf(FACT_QUESTIONS));
export type HomeFacts = InferType<typeof homeFacts>;
