export { PacketRoute as default } from '@/features/closings/routes';
