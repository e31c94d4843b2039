import type { Contact } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { LoadedScreen } from '@/ui/screen';

interface RouteContactProps {
  title: string;
  wide?: boolean;
  children: (contact: Contact) => ReactElement;
}

/** Loads the contact that the route names, then draws its screen. */
export function RouteContact(screen: RouteContactProps): ReactElement {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  const query = useRead(contactsApi.get, { contactId });
  return (
    <VerifiedOnly title={screen.title}>
      <LoadedScreen {...screen} query={query} />
    </VerifiedOnly>
  );
}
