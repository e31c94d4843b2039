import { privateLinksApi } from '@open-house/contract/private-links/endpoints';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { LinkCard } from './link-card';

export function PrivateLinksScreen(): ReactElement {
  return (
    <ListScreen
      title="Private links"
      query={usePagedRead(privateLinksApi.list, {})}
      renderItem={(link) => <LinkCard link={link} showsSubject />}
      empty={
        <Empty
          icon={Link}
          title="No private links yet"
          hint="When you send one to someone with no account, it shows here and you can revoke it."
        />
      }
    />
  );
}
