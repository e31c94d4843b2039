export { TextingScreen as default } from '@/features/texting/texting-screen';
