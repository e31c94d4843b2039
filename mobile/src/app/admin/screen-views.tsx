export { ScreenViewsScreen as default } from '@/features/monitoring/screen-views-screen';
