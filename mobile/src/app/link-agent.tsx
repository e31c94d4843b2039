export { LinkAgentScreen as default } from '@/features/buyers/link-agent-screen';
