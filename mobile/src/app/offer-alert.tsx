export { OfferAlertScreen as default } from '@/features/offer-alerts/offer-alert-screen';
