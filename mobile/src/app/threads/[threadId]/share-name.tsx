export { ShareNameScreen as default } from '@/features/messages/share-name-screen';
