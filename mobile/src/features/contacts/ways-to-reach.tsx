import { emailsOf, phonesOf, type Contact } from '@open-house/contract/contacts/contact';
import { formatPhone } from '@open-house/contract/core/phone';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { leaveFor } from '@/ui/leave-for';
import { ListRow, RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';

export function WaysToReach(contact: Contact): ReactElement | null {
  const { otherApps } = useDevice();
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
        <ListRow
          key={phone}
          icon={Phone}
          title="Call"
          detail={formatPhone(phone)}
          onPress={() => leaveFor(otherApps.dial(phone))}
        />
      ))}
      {emailsOf(contact).map((email) => (
        <ListRow
          key={email}
          icon={Mail}
          title="Email"
          detail={email}
          onPress={() => leaveFor(otherApps.email(email))}
        />
      ))}
    </RowGroup>
  );
}
