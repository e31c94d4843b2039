export { ReportScreen as default } from '@/features/reports/report-screen';
