export { CopyScreen as default } from '@/features/compliance/copy-screen';
