import type { Contact } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useScreenRouter } from '@/ui/use-screen-router';
import { applyEdits } from './apply-edits';
import { ContactForm } from './contact-form';
import { RouteContact } from './route-contact';

function EditContact({ title, latest }: { title: string; latest: Contact }): ReactElement {
  const { goBack } = useScreenRouter();
  const update = useWrite(contactsApi.update);
  const [loaded] = useState(latest);
  const {
    id: contactId,
    name,
    phone,
    extension,
    otherPhones,
    email,
    otherEmails,
    tags,
    notes,
  } = loaded;
  return (
    <ContactForm
      title={title}
      defaults={{
        name,
        phone: phone && formatPhone(phone),
        extension,
        otherPhones: otherPhones.map(formatPhone),
        email,
        otherEmails,
        tags,
        notes,
      }}
      onSubmit={(edited) =>
        update({ contactId, ...applyEdits(loaded, edited, latest) }).then(goBack)
      }
    />
  );
}

export function EditContactScreen({ title }: { title: string }): ReactElement {
  return (
    <RouteContact title={title}>
      {(contact) => <EditContact title={title} latest={contact} />}
    </RouteContact>
  );
}
