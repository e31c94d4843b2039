export { ChecklistRoute as default } from '@/features/closings/routes';
