export { AgentTabs as default } from '@/shell/role-tabs';
