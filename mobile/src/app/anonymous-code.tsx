export { AnonCodeScreen as default } from '@/features/buyers/anon-code-screen';
