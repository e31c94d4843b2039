export { PrivateLinksScreen as default } from '@/features/private-links/private-links-screen';
