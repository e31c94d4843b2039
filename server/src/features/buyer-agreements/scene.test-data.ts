import { randomUUID } from 'node:crypto';
import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import { renderPdf } from '../../pdf/pdf';

export const TERMS = {
  kind: 'exclusive',
  startsOn: '2037-03-01',
  endsOn: '2037-03-20',
  payBasis: 'percent',
  pay: '2.5',
};

export async function scene({ buyer, buyersAgent }) {
  const params = { buyerId: buyer.id, agreementId: randomUUID() };
  await buyersAgent.call(buyerAgreementsApi.save, { ...params, ...TERMS });
  const bytes = await renderPdf({ title: 'Agreement' }, (pdf) => pdf.write(buyer.displayName));
  const file = new File([bytes], 'agreement.pdf');
  await buyersAgent.call(buyerAgreementsApi.attach, { agreementId: params.agreementId, file });
  return {
    allowed: {
      buyersAgent: ['buyersAgent'],
      agreementAgent: ['buyersAgent'],
      agreementParty: ['buyersAgent', 'buyer', 'housemate'],
    },
    params,
    inputs: { save: TERMS },
  };
}
