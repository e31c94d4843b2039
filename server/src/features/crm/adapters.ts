import type { CrmKind } from '@open-house/contract/crm/connection';
import type { CrmAdapter } from './adapter';
import { followUpBoss } from './follow-up-boss';
import { leadEmail } from './lead-email';
import { webhook } from './webhook';

export const ADAPTERS: Record<CrmKind, CrmAdapter> = {
  follow_up_boss: followUpBoss,
  email: leadEmail,
  webhook,
};
