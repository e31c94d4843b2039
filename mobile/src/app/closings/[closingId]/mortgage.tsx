export { MortgageScreen as default } from '@/features/closings/mortgage-screen';
