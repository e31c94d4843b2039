import { object, type InferType } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { pageInput, reply } from '../core/reply';

/** A name is null once its account is deleted. */
const auditEntry = object({
  id: reply.text,
  adminName: reply.textOrNull,
  action: reply.text,
  aboutName: reply.textOrNull,
  detail: reply.textOrNull,
  createdAt: reply.text,
});
export type AuditEntry = InferType<typeof auditEntry>;

export const auditApi = defineEndpoints({
  log: {
    method: 'GET',
    path: '/admin/audit-log',
    summary: 'What admins have done, newest first',
    access: 'admin',
    input: pageInput,
    output: reply.page(auditEntry),
    topics: ['admin'],
  },
});
