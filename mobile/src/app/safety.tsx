export { SafetyScreen as default } from '@/features/safety/safety-screen';
