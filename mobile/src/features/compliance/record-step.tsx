import { complianceApi } from '@open-house/contract/compliance/endpoints';
import {
  describeWhen,
  isOnPaper,
  LAPSES,
  RECORD_KINDS,
  type DisclosureRecord,
  type RecordKind,
} from '@open-house/contract/compliance/record';
import { dotted } from '@open-house/contract/core/words';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import PenOff from 'lucide-react-native/icons/pen-off';
import Pin from 'lucide-react-native/icons/pin';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TimelineStep } from '@/ui/timeline';
import type { Look } from './item-badge';

const LOOKS: Record<RecordKind, Look> = {
  delivered_to_visitors: { icon: Send, tone: 'neutral' },
  delivered_to_buyer: { icon: Send, tone: 'neutral' },
  delivered_by_link: { icon: Send, tone: 'neutral' },
  acknowledged_by_link: { icon: Check, tone: 'positive' },
  delivered_on_paper: { icon: Printer, tone: 'neutral' },
  acknowledged: { icon: Check, tone: 'positive' },
  acknowledged_by_buyer: { icon: Check, tone: 'positive' },
  signed_on_paper: { icon: PenLine, tone: 'positive' },
  declined: { icon: PenOff, tone: 'warning' },
  posted: { icon: Pin, tone: 'positive' },
};

interface RecordStepProps {
  record: DisclosureRecord;
  timeZone: string;
  isLast: boolean;
  canEdit: boolean;
}

export function RecordStep({ record, timeZone, isLast, canEdit }: RecordStepProps): ReactElement {
  const { id: recordId, itemId: disclosureId, kind, person, version, lapse } = record;
  const removeRecord = useWrite(complianceApi.removeRecord);
  const confirm = useConfirm();
  const what = RECORD_KINDS[kind];

  async function remove(): Promise<void> {
    const question = {
      title: 'Remove this entry?',
      message: 'Remove it only if you entered it by mistake.',
      action: 'Remove',
    };
    if (await confirm(question)) await removeRecord({ disclosureId, recordId });
  }

  return (
    <TimelineStep
      icon={LOOKS[kind].icon}
      tone={lapse ? 'neutral' : LOOKS[kind].tone}
      isLast={isLast}
    >
      <Row role="article" aria-label={dotted(what, person)} align="flex-start" gap={1}>
        <Column gap={0} grow>
          <Text bold>{person ?? what}</Text>
          {person && <Text size="small">{what}</Text>}
          <Text size="small" color="muted">
            {dotted(describeWhen(record, timeZone), version !== null && `Version ${version}`)}
          </Text>
        </Column>
        {canEdit && isOnPaper(kind) && (
          <IconButton label="Remove this entry" icon={Trash} color="muted" onPress={remove} />
        )}
      </Row>
      {lapse && <Badge label={LAPSES[lapse]} />}
    </TimelineStep>
  );
}
