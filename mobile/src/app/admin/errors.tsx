export { ErrorLogScreen as default } from '@/features/monitoring/error-log-screen';
