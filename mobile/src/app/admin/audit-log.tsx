export { AuditLogScreen as default } from '@/features/audit/audit-log-screen';
