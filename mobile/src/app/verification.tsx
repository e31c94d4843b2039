export { VerificationScreen as default } from '@/features/agents/verification-screen';
