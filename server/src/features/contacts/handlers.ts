import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { defineFeature } from '../../http/feature';

export const contacts = defineFeature(contactsApi, { access: {}, handlers: {} });
