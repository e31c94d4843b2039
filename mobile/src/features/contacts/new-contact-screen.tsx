import { contactsApi } from '@open-house/contract/contacts/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ContactForm } from './contact-form';

export function NewContactScreen({ title }: { title: string }): ReactElement {
  const { replace } = useScreenRouter();
  const create = useWrite(contactsApi.create);
  return (
    <VerifiedOnly title={title}>
      <ContactForm
        title={title}
        defaults={{ name: '', tags: [] }}
        onSubmit={async (details) => replace(`/contacts/${(await create(details)).id}`)}
      />
    </VerifiedOnly>
  );
}
