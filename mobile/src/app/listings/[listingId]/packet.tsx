export { PacketScreen as default } from '@/features/packets/packet-screen';
