export { DashboardScreen } from './dashboard-screen';
export { ListingActivityScreen } from './listing-activity-screen';
export { ReportBuilderScreen } from './report-builder-screen';
export { ReportScreen } from './report-screen';
