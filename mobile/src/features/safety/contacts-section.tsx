import { INVALID, refuse } from '@open-house/contract/core/errors';
import { formatPhone } from '@open-house/contract/core/phone';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { MAX_EMERGENCY_CONTACTS, type EmergencyContact } from '@open-house/contract/safety/plan';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Column, Row, Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { TestAlert } from './test-alert';
import type { Watch } from './use-safety';

interface ContactRowProps {
  contact: EmergencyContact;
  isAlertOpen: boolean;
}

function ContactRow({ contact, isAlertOpen }: ContactRowProps): ReactElement {
  const { id, name, phone, getsPush } = contact;
  const confirm = useConfirm();
  const removeContact = useWrite(safetyApi.removeContact);

  async function remove(): Promise<void> {
    const question = {
      title: `Remove ${name}?`,
      message: isAlertOpen
        ? "They lose your open alert, and won't get its all-clear. A link that you texted them yourself still opens it."
        : "They won't get your future alerts.",
      action: 'Remove',
    };
    if (await confirm(question)) await removeContact({ emergencyContactId: id });
  }

  return (
    <Row role="group" aria-label={name} style={{ padding: space(4), paddingRight: space(1) }}>
      <Avatar name={name} />
      <Column gap={1} grow>
        <Text bold>{name}</Text>
        <Row gap={2} wrap>
          <Text size="small" color="muted">
            {formatPhone(phone)}
          </Text>
          {getsPush ? (
            <Badge tone="positive" icon={BellRing} label="Push and text" />
          ) : (
            <Badge icon={MessageSquare} label="Text only" />
          )}
        </Row>
      </Column>
      <IconButton label={`Remove ${name}`} icon={Trash} color="muted" onPress={remove} />
    </Row>
  );
}

interface NewContactProps {
  contacts: EmergencyContact[];
  onClose: () => void;
}

function NewContactSheet({ contacts, onClose }: NewContactProps): ReactElement {
  const addContact = useWrite(safetyApi.addContact);
  const form = useForm({
    schema: safetyApi.addContact.input,
    onSubmit(contact) {
      const holder = contacts.find(({ phone }) => phone === contact.phone);
      if (holder && holder.name !== contact.name)
        refuse(INVALID, { phone: `This number is already saved for ${holder.name}.` });
      return addContact(contact).then(onClose);
    },
  });
  return (
    <Sheet
      title="New emergency contact"
      onClose={onClose}
      footer={<Submit form={form} label="Save contact" />}
    >
      <TextField form={form} name="name" kind="words" label="Name" next="phone" />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        autoComplete="off"
        label="Mobile number"
        hint="Choose someone who picks up on weekends, and tell them."
        next="submit"
      />
    </Sheet>
  );
}

export function ContactsSection(watch: Watch): ReactElement {
  const { contacts, alert } = watch.plan;
  const [isAdding, setAdding] = useState(false);
  const hasAny = contacts.length > 0;
  return (
    <Section title="Emergency contacts">
      {hasAny && (
        <RowGroup>
          {contacts.map((contact) => (
            <ContactRow key={contact.id} contact={contact} isAlertOpen={alert !== null} />
          ))}
        </RowGroup>
      )}
      <Text size="small" color="muted">
        Add up to {MAX_EMERGENCY_CONTACTS} people. Anyone can get the text. To get a push too, they
        need Open House on their phone, with this number confirmed and notifications on.
      </Text>
      {contacts.length < MAX_EMERGENCY_CONTACTS && (
        <Button
          kind={hasAny ? 'secondary' : 'primary'}
          icon={UserPlus}
          label="Add a contact"
          onPress={() => setAdding(true)}
        />
      )}
      {hasAny && <TestAlert {...watch} />}
      {isAdding && <NewContactSheet contacts={contacts} onClose={() => setAdding(false)} />}
    </Section>
  );
}
