import type { ContactFilter } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { countOf } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Merge from 'lucide-react-native/icons/merge';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useDownload } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';
import { RouteRow } from '@/ui/route-row';
import { Empty } from '@/ui/states';
import { ContactFinder } from './contact-finder';
import { ContactRow } from './contact-row';

function DuplicatesRow(): ReactElement | null {
  const page = usePagedRead(contactsApi.duplicates, {}).data?.pages[0];
  if (!page?.items.length) return null;
  const count = countOf(page.items.length, 'possible duplicate');
  return (
    <RowGroup>
      <RouteRow
        icon={Merge}
        title={page.nextCursor ? `Over ${count}` : count}
        route="/contacts/duplicates"
      />
    </RowGroup>
  );
}

function Folder({ title }: { title: string }): ReactElement {
  const [filter, setFilter] = useState<ContactFilter>({});
  const contacts = usePagedRead(contactsApi.list, filter, { keepPrevious: true });
  const exportAll = useDownload(contactsApi.exportAll);
  const isNarrowed = Boolean(filter.matching || filter.tag);
  const hasAny =
    isNarrowed || contacts.isPlaceholderData || Boolean(contacts.data?.pages[0]?.items.length);
  return (
    <ListScreen
      title={title}
      wide
      maxColumns={1}
      gap={2}
      query={contacts}
      renderItem={(contact) => <ContactRow contact={contact} />}
      actions={
        hasAny && (
          <Button
            kind="quiet"
            compact
            icon={Download}
            label="Export"
            onPress={() => exportAll({})}
          />
        )
      }
      empty={
        hasAny ? (
          <Empty icon={SearchX} title="Nobody matches" hint="Try fewer letters or digits." />
        ) : (
          <Empty
            icon={FolderOpen}
            title="No contacts yet"
            hint="Visitors who leave a number or an email, eCard leads and linked clients are filed here for you. You can add or import your own too."
          />
        )
      }
      footer={
        <Row wrap gap={2}>
          <Button
            kind="secondary"
            grow
            label="Import"
            onPress={() => router.push('/contacts/import')}
          />
          <Button
            grow
            icon={UserPlus}
            label="Add contact"
            onPress={() => router.push('/contacts/new')}
          />
        </Row>
      }
    >
      {hasAny && <ContactFinder filter={filter} onChange={setFilter} />}
      {!isNarrowed && <DuplicatesRow />}
    </ListScreen>
  );
}

export function FolderScreen({ title }: { title: string }): ReactElement {
  return (
    <VerifiedOnly title={title}>
      <Folder title={title} />
    </VerifiedOnly>
  );
}
