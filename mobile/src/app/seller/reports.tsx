export { ReceivedReportsScreen as default } from '@/features/reports/received-reports-screen';
