export { RegionsScreen as default } from '@/features/admin/regions-screen';
