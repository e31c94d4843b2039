export { JobsScreen as default } from '@/features/admin/jobs-screen';
