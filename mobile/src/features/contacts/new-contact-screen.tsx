import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { ContactForm } from './contact-form';

export function NewContactScreen(): ReactElement {
  const title = 'New contact';
  const create = useWrite(contactsApi.create);
  return (
    <VerifiedOnly title={title}>
      <ContactForm
        title={title}
        defaults={{ name: '', tags: [] }}
        onSubmit={async (details) => router.replace(`/contacts/${(await create(details)).id}`)}
      />
    </VerifiedOnly>
  );
}
