export { ConnectCrmScreen } from '@/features/crm/connect-crm-screen';
export { FollowUpScreen } from './follow-up-screen';
export { TemplateScreen } from './template-screen';
