export { EcardScreen as default } from '@/features/ecards/ecard-screen';
