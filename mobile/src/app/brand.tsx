export { BrandScreen as default } from '@/features/brands/brand-screen';
