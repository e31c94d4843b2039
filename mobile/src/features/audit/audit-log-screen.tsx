import { auditApi, type AuditEntry } from '@open-house/contract/audit/endpoints';
import { formatMoment } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';

function EntryCard({ action, aboutName, detail, adminName, createdAt }: AuditEntry): ReactElement {
  const particulars = dotted(aboutName, detail);
  return (
    <Card role="article">
      <Column gap={0}>
        <Text bold>{action}</Text>
        {particulars !== '' && <Text selectable>{particulars}</Text>}
        <Text size="small" color="muted">
          {dotted(`By ${adminName ?? 'a former admin'}`, formatMoment(createdAt))}
        </Text>
      </Column>
    </Card>
  );
}

export function AuditLogScreen(): ReactElement {
  return (
    <ListScreen
      title="Audit log"
      query={usePagedRead(auditApi.log, {})}
      gap={2}
      renderItem={(entry) => <EntryCard {...entry} />}
      empty={
        <Empty
          icon={ScrollText}
          title="Nothing yet"
          hint="Every change that an admin makes is listed here."
        />
      }
    />
  );
}
