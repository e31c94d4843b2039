export { TemplateRoute as default } from '@/features/follow-ups/routes';
