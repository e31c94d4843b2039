export { RequestScreen as default } from '@/features/showings/request-screen';
