import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ContactForm } from './contact-form';
import { RouteContact } from './route-contact';

export function EditContactScreen(): ReactElement {
  const { goBack } = useScreenRouter();
  const update = useWrite(contactsApi.update);
  return (
    <RouteContact>
      {({ id: contactId, name, phone, email, tags, notes }) => (
        <ContactForm
          title="Edit contact"
          defaults={{ name, phone: phone && formatPhone(phone), email, tags, notes }}
          onSubmit={(details) => update({ contactId, ...details }).then(goBack)}
        />
      )}
    </RouteContact>
  );
}
