import { asParty, byId, has, homes } from '../../../test/simulation/facts';
import { paperwork } from '../compliance/paperwork.test-data';
import { sendPacket } from './packet.test-data';

export const commands = {
  async send(town) {
    const listing = town.pick(homes(town.rows, 'active', 'under_offer'));
    const house = { listing, agent: { call: asParty(town, listing.id, 'manage') } };
    await sendPacket(house, (await paperwork(house)).documentId);
  },
};

export const weights = { send: 1 };

export const invariants = {
  'whatever a packet opens is on record as delivered': ({ rows }) =>
    rows.packetDocuments.filter(({ documentId }) => {
      const { itemId, version } = byId(rows.disclosureDocuments, documentId);
      return !has(rows.disclosureRecords, { itemId, version, kind: 'delivered_by_link' });
    }),
};
