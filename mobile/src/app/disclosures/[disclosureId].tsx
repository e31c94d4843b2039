export { ItemScreen as default } from '@/features/compliance/item-screen';
