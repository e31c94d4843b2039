export { ImportScreen as default } from '@/features/listing-imports/import-screen';
