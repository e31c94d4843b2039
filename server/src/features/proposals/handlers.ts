import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { defineFeature } from '../../http/feature';

export const proposals = defineFeature(proposalsApi, { access: {}, handlers: {} });
