export { QueueScreen as default } from '@/features/admin/queue-screen';
