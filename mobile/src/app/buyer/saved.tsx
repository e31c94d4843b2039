export { SavedScreen as default } from '@/features/favorites/saved-screen';
