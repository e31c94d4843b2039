export { RulesScreen as default } from '@/features/showing-rules/rules-screen';
