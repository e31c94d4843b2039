export { ProposeScreen as default } from '@/features/proposals/propose-screen';
