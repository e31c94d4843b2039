import type { ListedContact } from '@open-house/contract/contacts/contact';
import { formatPhone, withExtension } from '@open-house/contract/core/phone';
import { dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';

const TAGS_SHOWN = 2;

function InColumns({ name, phone, extension, email, tags }: ListedContact): ReactElement {
  return (
    <>
      <Text bold numberOfLines={2} style={{ flex: 5 }}>
        {name}
      </Text>
      <Text size="small" style={{ flex: 4 }}>
        {phone && formatPhone(withExtension(phone, extension))}
      </Text>
      <Text size="small" color="muted" numberOfLines={1} style={{ flex: 5 }}>
        {email}
      </Text>
      <Row wrap gap={1} style={{ flex: 5 }}>
        {tags.slice(0, TAGS_SHOWN).map((tag) => (
          <Badge key={tag} label={tag} />
        ))}
        {tags.length > TAGS_SHOWN && <Badge label={`+${tags.length - TAGS_SHOWN}`} />}
      </Row>
    </>
  );
}

export function ContactLines({ name, phone, extension, email, tags }: ListedContact): ReactElement {
  const address = phone ? formatPhone(withExtension(phone, extension)) : email;
  const detail = dotted(address !== name && address, tags.join(', '));
  return (
    <Column gap={0} grow>
      <Text bold numberOfLines={2}>
        {name}
      </Text>
      {detail ? (
        <Text size="small" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

export function ContactRow({ contact }: { contact: ListedContact }): ReactElement {
  const isWide = useIsWide();
  return (
    <Card
      onPress={() => router.push(`/contacts/${contact.id}`)}
      style={{ padding: space(3), paddingVertical: space(isWide ? 2 : 3) }}
    >
      <Row>
        <Avatar name={contact.name} size={space(isWide ? 9 : 11)} />
        {isWide ? <InColumns {...contact} /> : <ContactLines {...contact} />}
        <Icon of={ChevronRight} color="muted" />
      </Row>
    </Card>
  );
}
