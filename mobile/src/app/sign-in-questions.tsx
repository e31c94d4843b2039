export { DoorQuestionsScreen as default } from '@/features/door-questions/door-questions-screen';
