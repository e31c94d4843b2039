export { SentReportsScreen as default } from '@/features/reports/sent-reports-screen';
