import { endpointPath } from '@open-house/contract/core/client';
import { REQUIRED, text } from '@open-house/contract/core/fields';
import { links } from '@open-house/contract/core/links';
import { packetsApi } from '@open-house/contract/packets/endpoints';
import { object } from 'yup';
import { validate } from '../../http/read-request';
import { AgentCard } from '../../pages/brand';
import { CoverPage } from '../../pages/cover-page';
import { TextField } from '../../pages/form';
import { LinkButton, Notice, Section } from '../../pages/parts';
import { findBrandedAgent } from '../brands/branded-agent';
import { acknowledgedIn, AcknowledgeForm, DocumentLinks } from '../compliance/held-documents';
import { coverOf } from '../door/home-parts';
import { loadListing } from '../listings/load-listing';
import { linkPage } from '../private-links/link-page';
import { acknowledgePacket, documentsIn, PACKET_LINK } from './packets';

const signer = object({ name: text(160).required(REQUIRED) });

export const packetPage = linkPage(PACKET_LINK, {
  async show(context) {
    const { link } = context;
    const listing = await loadListing(context, link.subjectId);
    const documents = await documentsIn(context, link);
    const agent = await findBrandedAgent(context, link.issuerId);
    const pathOf = (documentId: string): string =>
      endpointPath(packetsApi.download, { linkToken: link.token, documentId });
    return (
      <CoverPage
        title={`Documents for ${listing.address}`}
        eyebrow="Documents"
        brand={agent}
        {...coverOf(listing)}
      >
        <Section title="Read these before you offer">
          {documents.some(({ status }) => status === 'replaced') && (
            <Notice tone="warning">
              Some have been replaced since. Ask the agent for a new link.
            </Notice>
          )}
          <DocumentLinks documents={documents} pathOf={pathOf} />
        </Section>
        <AcknowledgeForm documents={documents} label="Acknowledge receipt">
          <TextField
            name="name"
            kind="name"
            label="Your name"
            hint="This says only that you received them. The agent and the seller see your name and the time, which stay in the broker's record."
          />
        </AcknowledgeForm>
        {agent && <AgentCard agent={agent} role="Listing agent" />}
        {listing.isPublic && (
          <LinkButton kind="quiet" href={links.sharedListing(listing.id)} label="See this home" />
        )}
      </CoverPage>
    );
  },

  async submit(context, form) {
    await acknowledgePacket(context, acknowledgedIn(form), validate(signer, form).name);
    return links.packet(context.link.token);
  },
});
