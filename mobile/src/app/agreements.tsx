export { AgreementsScreen as default } from '@/features/buyer-agreements/agreements-screen';
