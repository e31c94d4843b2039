import { CONTACT_SOURCES, type Contact } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { formatDate } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { EmailPermissionCard } from '@/features/consents/email-permission-card';
import { DeliveriesCard } from '@/features/deliveries/deliveries-card';
import { PermissionCard } from '@/features/texting/permission-card';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Pane, Panes } from '@/ui/panes';
import { SavedSwitch } from '@/ui/saved-switch';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ContactTimeline } from './contact-timeline';
import { DuplicateCard } from './duplicate-card';
import { NextStepCard } from './next-step-card';
import { RouteContact } from './route-contact';
import { WaysToReach } from './ways-to-reach';

function DeleteButton({ id, name }: Contact): ReactElement {
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const remove = useWrite(contactsApi.remove);
  const question = {
    title: `Delete ${name}?`,
    message: 'Their details and notes go for good, and follow-ups stop. An opt-out stays in force.',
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

function Duplicates({ id }: Contact): ReactElement {
  const pairs = usePagedRead(contactsApi.duplicates, { contactId: id }).data?.pages[0]?.items;
  return (
    <>
      {pairs?.map(({ id: key, first, second, shared }) => (
        <DuplicateCard
          key={key}
          {...(first.id === id ? { first, second } : { first: second, second: first })}
          shared={shared}
          showsOnlySecond
          onMerged={(kept) => kept.id !== id && router.replace(`/contacts/${kept.id}`)}
        />
      ))}
    </>
  );
}

function ContactDetails({ title, contact }: { title: string; contact: Contact }): ReactElement {
  const { id, name, tags, notes, source, createdAt, clientId } = contact;
  const markRepresented = useWrite(contactsApi.markRepresented);
  return (
    <Screen
      title={title}
      wide
      actions={!clientId && <DeleteButton {...contact} />}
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
          <WaysToReach {...contact} />
          <NextStepCard {...contact} />
          <Duplicates {...contact} />
          <Card>
            <Text bold heading={3}>
              Notes
            </Text>
            <Text selectable color={notes ? 'text' : 'muted'}>
              {notes || 'None yet. Edit the contact to add some.'}
            </Text>
          </Card>
          <PermissionCard {...contact} />
          <EmailPermissionCard {...contact} />
          {!clientId && (
            <Card>
              <SavedSwitch
                label="Works with another agent"
                hint="Stops texts and follow-ups."
                isOn={contact.hasAgent}
                save={(hasAgent) => markRepresented({ contactId: id, hasAgent })}
              />
            </Card>
          )}
        </Pane>
        <Pane>
          <DeliveriesCard contactId={id} />
          <ContactTimeline contactId={id} />
        </Pane>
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
