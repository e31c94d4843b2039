import { endpointPath } from '@open-house/contract/core/client';
import { packetsApi } from '@open-house/contract/packets/endpoints';
import { Section } from '../../../pages/parts';
import { acknowledgeAsGuest, guestDocuments, guestSignature } from '../../compliance/guest-copies';
import {
  acknowledgedIn,
  AcknowledgeForm,
  DocumentLinks,
  DOCUMENTS_FORM,
} from '../../compliance/held-documents';
import type { GuestSection } from './section';

export const documents: GuestSection = {
  name: DOCUMENTS_FORM,
  async show(context) {
    const { visit, link } = context;
    if (!visit) return null;
    const held = await guestDocuments(context, visit.id);
    if (held.length === 0) return null;
    const signature = await guestSignature(context, visit);
    const pathOf = (documentId: string): string =>
      endpointPath(packetsApi.downloadAsGuest, { guestToken: link.token, documentId });
    return (
      <Section title="Documents to read">
        <DocumentLinks documents={held} pathOf={pathOf} />
        {signature && (
          <AcknowledgeForm documents={held} label={`Acknowledge as ${signature}`}>
            <p class="small muted">
              Nobody is told that you open them. If you acknowledge receipt, the agent and the
              seller see{' '}
              {visit.anonymous ? 'your code once the day is over' : 'your name and the time'}.
            </p>
          </AcknowledgeForm>
        )}
      </Section>
    );
  },

  async submit(context, form) {
    if (context.visit) await acknowledgeAsGuest(context, context.visit, acknowledgedIn(form));
  },
};
