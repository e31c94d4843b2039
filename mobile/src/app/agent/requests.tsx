export { RequestsScreen as default } from '@/features/showings/requests-screen';
