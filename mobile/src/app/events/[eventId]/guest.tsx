export { GuestScreen as default } from '@/features/hosting/guest-screen';
