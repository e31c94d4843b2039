export { LicenseForm as default } from '@/features/agents/license-form';
