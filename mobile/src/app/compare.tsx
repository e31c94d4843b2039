export { CompareScreen as default } from '@/features/favorites/compare-screen';
