import {
  COPY_STATUSES,
  type CopyStatus,
  type DeliveredCopy,
} from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { formatDate } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useDownload } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';

const TONES: Record<CopyStatus, Tone> = {
  waiting: 'warning',
  acknowledged: 'positive',
  replaced: 'neutral',
  read_only: 'neutral',
};

/** A buyer goes on to acknowledge it. Their agent has only the PDF to open. */
export function CopyCard({ copy }: { copy: DeliveredCopy }): ReactElement {
  const { documentId, title, listing, buyerName, deliveredAt, status } = copy;
  const isAgent = useUser().role === 'agent';
  const openPdf = useDownload(complianceApi.download);
  return (
    <Card
      onPress={() =>
        isAgent ? openPdf({ documentId }) : router.push(`/disclosures/documents/${documentId}`)
      }
    >
      <Row align="flex-start">
        <Avatar icon={FileText} tone={TONES[status]} />
        <Column gap={1} grow>
          <Text bold>{title}</Text>
          <Text size="small" color="muted">
            {dotted(
              isAgent && buyerName,
              listing.address,
              formatDate(deliveredAt, listing.timeZone),
            )}
          </Text>
          <Badge tone={TONES[status]} label={COPY_STATUSES[status]} />
        </Column>
      </Row>
    </Card>
  );
}
