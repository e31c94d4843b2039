export { HostedHomeRoute as default } from '@/features/listings/routes';
