import { CONTACT_SOURCES, type Contact } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { formatPhone } from '@open-house/contract/core/phone';
import { formatDate } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { PermissionCard } from '@/features/texting/permission-card';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { leaveFor } from '@/ui/leave-for';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { RouteContact } from './route-contact';

function DeleteButton({ id, name }: Contact): ReactElement {
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const remove = useWrite(contactsApi.remove);
  const question = {
    title: `Delete ${name}?`,
    message: 'Their details, tags and notes go for good. An opt-out from texts stays in force.',
    action: 'Delete',
  };
  return (
    <IconButton
      label="Delete contact"
      icon={Trash}
      onPress={async () => (await confirm(question)) && remove({ contactId: id }).then(goBack)}
    />
  );
}

function ContactDetails({ title, contact }: { title: string; contact: Contact }): ReactElement {
  const { id, name, phone, email, tags, notes, source, createdAt } = contact;
  const { otherApps } = useDevice();
  return (
    <Screen
      title={title}
      wide
      actions={<DeleteButton {...contact} />}
      footer={
        <Button
          kind="secondary"
          icon={Pencil}
          label="Edit contact"
          onPress={() => router.push(`/contacts/${id}/edit`)}
        />
      }
    >
      <Row gap={4}>
        <Avatar name={name} size={64} />
        <Column gap={0} grow>
          <Text size="title" heading={2}>
            {name}
          </Text>
          <Text size="small" color="muted">
            {dotted(CONTACT_SOURCES[source], formatDate(createdAt))}
          </Text>
        </Column>
      </Row>
      {tags.length > 0 && (
        <Row wrap gap={2}>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Row>
      )}
      <Panes>
        <Pane>
          {(phone ?? email) && (
            <RowGroup>
              {phone && (
                <ListRow
                  icon={Phone}
                  title="Call"
                  detail={formatPhone(phone)}
                  onPress={() => leaveFor(otherApps.dial(phone))}
                />
              )}
              {email && (
                <ListRow
                  icon={Mail}
                  title="Email"
                  detail={email}
                  onPress={() => leaveFor(otherApps.email(email))}
                />
              )}
            </RowGroup>
          )}

          <Card>
            <Text bold heading={3}>
              Notes
            </Text>
            <Text selectable color={notes ? 'text' : 'muted'}>
              {notes || 'None yet. Edit the contact to add some.'}
            </Text>
          </Card>
        </Pane>
        {phone && (
          <Pane>
            <PermissionCard contactId={id} name={name} phone={phone} {...contact.texting} />
          </Pane>
        )}
      </Panes>
    </Screen>
  );
}

export function ContactScreen({ title }: { title: string }): ReactElement {
  return (
    <RouteContact title={title} wide>
      {(contact) => <ContactDetails title={title} contact={contact} />}
    </RouteContact>
  );
}
