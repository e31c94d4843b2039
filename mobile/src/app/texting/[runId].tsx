export { RunScreen as default } from '@/features/texting/run-screen';
