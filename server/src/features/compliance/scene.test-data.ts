import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { AGENTS, CONSUMERS, LISTING_AGENTS, LISTING_SIDE } from '../../../test/world';
import { renderPdf } from '../../pdf/pdf';
import { acknowledge, paperwork } from './paperwork.test-data';

export const readablePdf = new File([await renderPdf({ title: 'Form' }, () => {})], 'form.pdf');

export async function scene(world) {
  const item = await paperwork(world, readablePdf);
  await item.act(complianceApi.recordPaper, {
    kind: 'declined',
    person: 'Gus Guest',
    happenedOn: '2020-01-01',
  });
  const [{ id: recordId }] = await item.records();
  await item.deliver('visitors');
  await acknowledge(world.buyer, item);
  return {
    allowed: {
      consumerOrVerifiedAgent: [...AGENTS, ...CONSUMERS],
      itemAgent: LISTING_AGENTS,
      itemSide: LISTING_SIDE,
      documentRecipient: ['buyer'],
      documentReader: [...LISTING_SIDE, 'buyer', 'buyersAgent'],
    },
    params: { disclosureId: item.disclosureId, documentId: item.documentId, recordId },
    inputs: { deliver: { to: 'visitors' } },
  };
}
