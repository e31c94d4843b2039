export { HouseholdScreen as default } from '@/features/households/household-screen';
