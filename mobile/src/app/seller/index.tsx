export { DashboardRoute as default } from '@/features/reports/routes';
