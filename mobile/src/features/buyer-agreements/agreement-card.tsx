import {
  AGREEMENT_KINDS,
  describePay,
  describeTerm,
  isInForce,
  type BuyerAgreement,
} from '@open-house/contract/buyer-agreements/agreement';
import { buyerAgreementsApi } from '@open-house/contract/buyer-agreements/endpoints';
import { dayOf } from '@open-house/contract/core/time';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Upload from 'lucide-react-native/icons/upload';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useDownload, useWrite } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { IconLine } from '@/ui/icon-line';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { AgreementSheet } from './agreement-sheet';

function AgentButtons({ agreement }: { agreement: BuyerAgreement }): ReactElement {
  const { id: agreementId, fileName } = agreement;
  const { picker } = useDevice();
  const attach = useWrite(buyerAgreementsApi.attach);
  const remove = useWrite(buyerAgreementsApi.remove);
  const confirm = useConfirm();
  const [isEditing, setEditing] = useState(false);

  async function choosePdf(): Promise<void> {
    const [picked] = await picker.chooseDocument(['application/pdf']);
    if (picked) await attach({ agreementId, file: picked.file });
  }

  async function askToRemove(): Promise<void> {
    const message = 'Its PDF goes too, and your client is told. What you both signed still stands.';
    if (await confirm({ title: 'Remove this record?', message, action: 'Remove record' }))
      await remove({ agreementId });
  }

  return (
    <Row wrap gap={2}>
      <Button
        kind={fileName ? 'quiet' : 'secondary'}
        compact
        grow
        icon={fileName ? undefined : Upload}
        label={fileName ? 'Replace PDF' : 'Attach the signed PDF'}
        onPress={choosePdf}
      />
      <Button kind="quiet" compact grow label="Correct" onPress={() => setEditing(true)} />
      <Button kind="quiet" compact grow label="Remove" onPress={askToRemove} />
      {isEditing && <AgreementSheet agreement={agreement} onClose={() => setEditing(false)} />}
    </Row>
  );
}

export function AgreementCard({
  agreement,
  mayChange,
}: {
  agreement: BuyerAgreement;
  mayChange: boolean;
}): ReactElement {
  const { id: agreementId, kind, agentName, endsOn, fileName } = agreement;
  const today = dayOf(useNow());
  const download = useDownload(buyerAgreementsApi.pdf);
  return (
    <Card role="article">
      <Row wrap justify="space-between">
        <Text size="title" heading={2}>
          {AGREEMENT_KINDS[kind]}
        </Text>
        {isInForce(agreement, today) ? (
          <Badge tone="positive" label="In force" />
        ) : (
          <Badge label={endsOn < today ? 'Ended' : 'Not started'} />
        )}
      </Row>
      {!mayChange && <IconLine icon={UserRound} color="text" text={`With ${agentName}`} />}
      <IconLine icon={CalendarDays} color="text" text={describeTerm(agreement)} />
      <IconLine icon={Banknote} color="text" text={describePay(agreement)} />
      {fileName && (
        <Button
          kind="secondary"
          compact
          icon={FileText}
          label="Open the signed PDF"
          onPress={() => download({ agreementId })}
        />
      )}
      {mayChange && <AgentButtons agreement={agreement} />}
    </Card>
  );
}
