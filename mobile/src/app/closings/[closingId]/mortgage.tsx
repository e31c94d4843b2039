export { MortgageRoute as default } from '@/features/closings/routes';
