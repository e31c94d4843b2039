export { ReportBuilderRoute as default } from '@/features/reports/routes';
