import { isSetAside, type ComplianceItem } from '../compliance/item';
import { isLenders, type Stage } from '../compliance/rule';
import { refusal } from '../core/errors';

export const PACKET_LINK_PURPOSE = 'packet';
export const PACKET_LINK_DAYS = 90;
export const MAX_PACKET_DOCUMENTS = 150;

export const PACKET_CHANGED = refusal(
  409,
  'packet_changed',
  'One of those documents has just been replaced or set aside. Choose them again.',
);

const READ_BEFORE_OFFERING: Stage[] = ['before_offer', 'at_offer', 'before_contract'];

/** The lender's forms are one buyer's own business. */
export const fitsPacket = (item: ComplianceItem): item is ComplianceItem & { documentId: string } =>
  item.documentId !== null && !isSetAside(item) && !isLenders(item.duty);

export const isUsualInPacket = ({ stage }: ComplianceItem): boolean =>
  READ_BEFORE_OFFERING.includes(stage);
