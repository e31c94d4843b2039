export { PausedLinksScreen as default } from '@/features/accounts/email/paused-links-screen';
