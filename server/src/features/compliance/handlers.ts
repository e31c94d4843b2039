import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { defineFeature } from '../../http/feature';

export const compliance = defineFeature(complianceApi, { access: {}, handlers: {} });
