export { ChecklistScreen as default } from '@/features/compliance/checklist-screen';
