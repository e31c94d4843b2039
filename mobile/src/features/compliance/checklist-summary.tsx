import { complianceApi } from '@open-house/contract/compliance/endpoints';
import {
  describeProgress,
  isOutstanding,
  isSetAside,
  NOT_REVIEWED,
  type Checklist,
} from '@open-house/contract/compliance/item';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useDownload } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { AddItemButton } from './add-item-button';

export function ChecklistSummary({
  checklist: { listing, items },
  canEdit,
}: {
  checklist: Checklist;
  canEdit: boolean;
}): ReactElement {
  const exportRecord = useDownload(complianceApi.exportRecord);
  const listed = items.filter((item) => !isSetAside(item));
  const settled = listed.filter((item) => !isOutstanding(item));
  return (
    <Card>
      <HomeHeading home={listing} />
      <Text size="title">{describeProgress(items)}</Text>
      <ProgressBar
        label="Items dealt with"
        share={listed.length > 0 ? settled.length / listed.length : 1}
      />
      <Text size="small" color="muted">
        {NOT_REVIEWED}
      </Text>
      <Row wrap gap={2}>
        {/* The key empties the form for the next item. */}
        {canEdit && <AddItemButton key={items.length} listingId={listing.id} />}
        <Button
          grow
          compact
          kind="secondary"
          icon={FileDown}
          label="Export PDF"
          onPress={() => exportRecord({ listingId: listing.id })}
        />
      </Row>
    </Card>
  );
}
