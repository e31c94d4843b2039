export { JoinHouseholdScreen as default } from '@/features/households/join-household-screen';
