export { TemplateRoute as default } from '@/features/contacts/routes';
