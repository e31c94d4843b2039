import { emailsOf, phonesOf, type Contact } from '@open-house/contract/contacts/contact';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { CallRow, EmailRow } from './reach-rows';

export function WaysToReach(contact: Contact): ReactElement | null {
  const { clientId } = contact;
  if (!(contact.phone ?? contact.email ?? clientId)) return null;
  return (
    <RowGroup>
      {clientId && (
        <RouteRow
          icon={Link}
          title="Linked client"
          detail="See the homes that they visit and like"
          route={`/clients/${clientId}`}
        />
      )}
      {phonesOf(contact).map((phone) => (
        <CallRow key={phone} phone={phone} />
      ))}
      {emailsOf(contact).map((email) => (
        <EmailRow key={email} email={email} />
      ))}
    </RowGroup>
  );
}
