export { AgentAccountScreen as default } from '@/features/accounts/tabs/agent-tab';
