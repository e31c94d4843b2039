// One lead to an email, both as "Label: value" lines and in the lead metadata tags, version 1.0.
import { CLOSE_WINDOWS } from '@open-house/contract/buyers/buyer-profile';
import { formatPhone } from '@open-house/contract/core/phone';
import { formatAddress } from '@open-house/contract/listings/listing';
import { renderToString } from 'preact-render-to-string';
import { canSend } from '../../senders/send-message';
import { sendEmail } from '../deliveries/send-email';
import type { CrmAdapter } from './adapter';
import { LEAD_SOURCE, type CrmLead } from './lead';

interface Field {
  label: string;
  metaName?: string;
  value?: string | null;
}

// With a line break, a visitor could write a field of their own.
const onOneLine = (value: string): string => value.replaceAll('\n', ' | ').replace(/\s+/g, ' ');

function fieldsOf({ visit, ...lead }: CrmLead): (Field & { value: string })[] {
  const { preapproved, closeWindow } = visit?.profile ?? {};
  const fields: Field[] = [
    { label: 'Name', metaName: 'lead_name', value: lead.name },
    { label: 'First Name', value: lead.firstName },
    { label: 'Last Name', value: lead.lastName },
    { label: 'Email', metaName: 'lead_email', value: lead.email },
    { label: 'Phone', metaName: 'lead_phone', value: lead.phone && formatPhone(lead.phone) },
    { label: 'Source', metaName: 'lead_source', value: LEAD_SOURCE },
    { label: 'Deal Type', metaName: 'lead_type', value: visit?.kind === 'buyer' ? 'Buyer' : null },
    {
      label: 'Property Address',
      metaName: 'lead_property_address',
      value: visit && formatAddress(visit.property),
    },
    {
      label: 'Time Frame',
      metaName: 'lead_time_frame',
      value: closeWindow && CLOSE_WINDOWS[closeWindow],
    },
    { label: 'Financing', metaName: 'lead_financing', value: preapproved ? 'Preapproved' : null },
    ...lead.tags.map((value) => ({ label: 'Tag', metaName: 'lead_tag', value })),
    { label: 'Message', metaName: 'lead_message', value: lead.message },
  ];
  return fields.flatMap(({ value, ...names }) =>
    value ? { ...names, value: onOneLine(value) } : [],
  );
}

export const leadEmail: CrmAdapter = {
  isAvailable: (context) => canSend(context, 'email'),
  labelOf: (address) => address,
  isRepeatable: false,

  async send(context, { to, agentId, lead }) {
    const fields = fieldsOf(lead);
    const lines = fields.map(({ label, value }) => `${label}: ${value}`);
    const page = (
      <html lang="en">
        <head>
          <meta name="lead_information_version" content="1.0" />
          {fields.map(
            ({ metaName, value }) => metaName && <meta name={metaName} content={value} />,
          )}
        </head>
        <body>
          {lines.map((line) => (
            <p>{line}</p>
          ))}
        </body>
      </html>
    );
    const email = {
      to,
      subject: `New lead from ${LEAD_SOURCE}: ${onOneLine(lead.name)}`,
      text: lines.join('\n'),
      html: `<!doctype html>${renderToString(page)}`,
    };
    const outcome = await sendEmail(context, { id: lead.id, agentId }, email);
    return { ...outcome, isBroken: outcome.state === 'failed' };
  },
};
