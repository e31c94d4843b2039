export { StandingCodeScreen as default } from '@/features/standing-codes/standing-code-screen';
