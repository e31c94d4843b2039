import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, day, REQUIRED, salePrice, text } from '../core/fields';
import { state } from '../core/states';
import { listOf, valuesOf } from '../core/words';
import { PROPERTY_TYPES } from '../listings/listing';
import { RATES } from './rates';
import { transferTax } from './transfer-tax';

const NO_RATES = `We have rates only for ${listOf(Object.keys(RATES))}.`;

export const transferTaxApi = defineEndpoints({
  estimate: {
    method: 'GET',
    path: '/transfer-tax',
    summary: "A seller's transfer tax, by the rates of the closing day, with its working",
    access: 'anyone',
    input: object({
      state: state.required(CHOOSE_ONE).test('rated', NO_RATES, (code) => code in RATES),
      county: text(60),
      city: text(80),
      type: choice(valuesOf(PROPERTY_TYPES)),
      price: salePrice.required(REQUIRED),
      closing: day,
    }),
    output: transferTax,
  },
});
