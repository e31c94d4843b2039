export { CasesScreen as default } from '@/features/moderation/cases-screen';
