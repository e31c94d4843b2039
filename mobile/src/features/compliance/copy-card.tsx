import {
  COPY_STATUSES,
  type CopyStatus,
  type DeliveredCopy,
} from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { formatDate } from '@open-house/contract/core/time';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useOpenPdf } from '@/api/use-open-pdf';
import { useUser } from '@/api/session';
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
  not_needed: 'neutral',
};

/** A buyer goes on to acknowledge it. Their agent has only the PDF to open. */
export function CopyCard({
  copy,
  namesHome,
}: {
  copy: DeliveredCopy;
  namesHome?: boolean;
}): ReactElement {
  const { documentId, title, listing, buyerName, deliveredAt, status } = copy;
  const isAgent = useUser().role === 'agent';
  const openPdf = useOpenPdf(complianceApi.download);
  const about = [...(isAgent ? [buyerName] : []), ...(namesHome ? [listing.address] : [])];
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
          {about.map((line) => (
            <Text key={line} size="small" color="muted" numberOfLines={1}>
              {line}
            </Text>
          ))}
          <Row wrap gap={2}>
            <Badge tone={TONES[status]} label={COPY_STATUSES[status]} />
            <Text size="small" color="muted">
              {formatDate(deliveredAt, listing.timeZone)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
