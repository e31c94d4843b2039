import { refuseField } from '@open-house/contract/core/errors';
import { dayOf } from '@open-house/contract/core/time';
import {
  parseCounty,
  suggestCounty,
  UNKNOWN_COUNTY,
} from '@open-house/contract/transfer-tax/counties';
import { transferTaxApi } from '@open-house/contract/transfer-tax/endpoints';
import { transferTaxOn } from '@open-house/contract/transfer-tax/transfer-tax';
import { anyone } from '../../access/roles';
import { defineFeature } from '../../http/feature';
import { EASTERN } from '../listings/time-zone';

export const transferTax = defineFeature(transferTaxApi, {
  access: { anyone },
  handlers: {
    estimate: ({ now, input }) =>
      transferTaxOn({
        ...input,
        county: input.county
          ? (parseCounty(input.state, input.county) ?? refuseField('county', UNKNOWN_COUNTY))
          : suggestCounty(input),
        town: input.city ?? null,
        type: input.type ?? 'single',
        closingOn: input.closing ?? dayOf(now, EASTERN),
      }),
  },
});
