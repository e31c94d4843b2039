export { OutboxScreen as default } from '@/outbox/outbox-screen';
