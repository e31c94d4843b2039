import { contactsApi } from '@open-house/contract/contacts/endpoints';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { DuplicateCard } from './duplicate-card';

export function DuplicatesScreen({ title }: { title: string }): ReactElement {
  const duplicates = usePagedRead(contactsApi.duplicates, {});
  return (
    <VerifiedOnly title={title}>
      <ListScreen
        title={title}
        wide
        query={duplicates}
        renderItem={(duplicate) => <DuplicateCard {...duplicate} />}
        empty={
          <Empty
            icon={CircleCheck}
            title="Nobody is filed twice"
            hint="Contacts who share a name, a number or an email are listed here. Only you can merge them."
          />
        }
      />
    </VerifiedOnly>
  );
}
