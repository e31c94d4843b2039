import { fillPath } from '@open-house/contract/core/client';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { packetsApi } from '@open-house/contract/packets/endpoints';
import { Notice, Section } from '../../../pages/parts';
import { acknowledgeAsGuest, guestDocuments, guestSignature } from '../../compliance/guest-copies';
import {
  acknowledgedIn,
  AcknowledgeForm,
  DocumentLinks,
  DOCUMENTS_FORM,
} from '../../compliance/held-documents';
import { todayAt } from '../../listings/today-at';
import type { GuestSection } from './section';

export const documents: GuestSection = {
  name: DOCUMENTS_FORM,
  async show(context) {
    const { visit, link, listing, query } = context;
    if (!visit) return null;
    // A kiosk's host may hold this link, and must not learn the minute at which a code acknowledged.
    const asOf =
      visit.anonymous && visit.enteredByHost
        ? fromWallClock(todayAt(context, listing), listing.timeZone)
        : undefined;
    const held = await guestDocuments(context, visit.id, asOf);
    if (held.length === 0) return null;
    const isJustDone = asOf !== undefined && query.done === DOCUMENTS_FORM;
    const signature = await guestSignature(context, visit);
    const pathOf = (documentId: string): string =>
      fillPath(packetsApi.downloadAsGuest.path, { guestToken: link.token, documentId }).path;
    return (
      <Section title="Documents to read">
        <DocumentLinks documents={held} pathOf={pathOf} />
        {isJustDone && (
          <Notice tone="positive">Acknowledged. This page says so from tomorrow.</Notice>
        )}
        {signature && !isJustDone && (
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
