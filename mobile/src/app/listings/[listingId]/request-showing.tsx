export { RequestShowingScreen as default } from '@/features/showings/request-showing-screen';
