import type { Contact } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { LoadedScreen } from '@/ui/screen';

export const CONTACT_TITLE = 'Contact';

/** Wraps a screen that is about the contact in the address. */
export function RouteContact({
  children,
}: {
  children: (contact: Contact) => ReactElement;
}): ReactElement {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  const query = useRead(contactsApi.get, { contactId });
  return (
    <VerifiedOnly title={CONTACT_TITLE}>
      <LoadedScreen title={CONTACT_TITLE} query={query}>
        {children}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
