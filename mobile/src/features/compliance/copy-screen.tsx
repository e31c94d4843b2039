import { WHY_NOT_ACKNOWLEDGED, type DeliveredCopy } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { formatDate, formatTime } from '@open-house/contract/core/time';
import { useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useDownload, useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { LoadedScreen, Screen } from '@/ui/screen';
import { DocumentRow } from './document-row';

const TITLE = 'Document';

function Standing({ copy }: { copy: DeliveredCopy }): ReactElement {
  const { status, signature, anonymous, acknowledgedAt } = copy;
  const { timeZone } = copy.listing;
  if (acknowledgedAt) {
    const when = `${formatDate(acknowledgedAt, timeZone)} at ${formatTime(acknowledgedAt, timeZone)}`;
    return <Notice tone="positive" title={`Acknowledged as ${signature}`} text={when} />;
  }
  const hindrance = WHY_NOT_ACKNOWLEDGED[status];
  if (hindrance) return <Notice text={hindrance.message} />;
  const seen = anonymous ? 'your code and the day, never your name' : 'your name and the time';
  return (
    <Notice
      icon={anonymous ? ShieldCheck : PenLine}
      title={`You would acknowledge as ${signature}`}
      text={`It says only that you received and read this version. The listing agent and the seller see ${seen}. It stays in the broker's record.`}
    />
  );
}

function CopyDetails({ copy }: { copy: DeliveredCopy }): ReactElement {
  const { documentId, title, listing, signature, status } = copy;
  const download = useDownload(complianceApi.download);
  const acknowledge = useWrite(complianceApi.acknowledge);
  const [hasOpened, setOpened] = useState(false);

  async function read(): Promise<void> {
    await download({ documentId });
    setOpened(true);
  }

  const nextStep = hasOpened ? (
    <Button
      label={`Acknowledge as ${signature}`}
      onPress={() => acknowledge({ documentId, signature })}
    />
  ) : (
    <Button label="Read the PDF" onPress={read} />
  );
  return (
    <Screen title={TITLE} footer={status === 'waiting' && nextStep}>
      <HomeHeading home={listing} />
      <Section title={title}>
        <RowGroup>
          <DocumentRow document={copy} onPress={read} />
        </RowGroup>
        <Standing copy={copy} />
      </Section>
    </Screen>
  );
}

export function CopyScreen(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <LoadedScreen title={TITLE} query={useRead(complianceApi.myCopy, { documentId })}>
      {(copy) => <CopyDetails key={copy.id} copy={copy} />}
    </LoadedScreen>
  );
}
