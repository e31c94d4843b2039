export { ScanScreen as default } from '@/features/visits/scan-screen';
