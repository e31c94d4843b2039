export { DashboardScreen as default } from '@/features/reports/dashboard-screen';
