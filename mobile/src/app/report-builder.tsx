export { ReportBuilderScreen as default } from '@/features/reports/report-builder-screen';
