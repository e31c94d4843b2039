export { EnterShowingScreen as default } from '@/features/showings/enter-showing-screen';
