export { HandOverScreen as default } from '@/features/hosting/hand-over-screen';
