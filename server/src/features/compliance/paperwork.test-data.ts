import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { pdfOf } from '../../files/pdf.test-data';

export { pdfOf };

/** A listing's first item to sign, with a PDF attached and the agent's ways of working on it. */
export async function paperwork({ agent, listing }, file = pdfOf('first')) {
  const { items } = await agent.call(complianceApi.checklist, { listingId: listing.id });
  const disclosureId = items.find(({ duty }) => duty === 'sign').id;
  const act = (endpoint, args) => agent.call(endpoint, { disclosureId, ...args });
  return {
    act,
    disclosureId,
    documentId: (await act(complianceApi.attach, { file })).id,
    attach: (content, name) => act(complianceApi.attach, { file: pdfOf(content, name) }),
    deliver: (to) => act(complianceApi.deliver, { to }),
    status: async () => (await act(complianceApi.item)).status,
    records: async () => (await act(complianceApi.records)).items,
  };
}

export async function acknowledge(buyer, { documentId }) {
  const { signature } = await buyer.call(complianceApi.myCopy, { documentId });
  await buyer.call(complianceApi.acknowledge, { documentId, signature });
}

/** On a plain page, for the documents that it showed. */
export function acknowledgeOn(page, fields) {
  const [, documentIds] = /name="documentIds" value="([^"]+)"/.exec(page.html);
  return page.submit({ form: 'documents', documentIds, ...fields });
}
