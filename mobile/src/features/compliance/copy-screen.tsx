import { WHY_NOT_ACKNOWLEDGED, type DeliveredCopy } from '@open-house/contract/compliance/document';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { formatDate, formatTime } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useOpenPdf } from '@/api/use-open-pdf';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useScreenRouter } from '@/ui/use-screen-router';
import { useWaitingCopies } from './use-waiting-copies';

function CopyStatusNotice({ copy }: { copy: DeliveredCopy }): ReactElement {
  const { status, signature, anonymous, acknowledgedAt } = copy;
  const { timeZone } = copy.listing;
  if (acknowledgedAt) {
    const when = `${formatDate(acknowledgedAt, timeZone)} at ${formatTime(acknowledgedAt, timeZone)}`;
    return <Notice tone="positive" title={`Acknowledged as ${signature}`} text={when} />;
  }
  const hindrance = WHY_NOT_ACKNOWLEDGED[status];
  if (hindrance) return <Notice text={hindrance.message} />;
  const seen = anonymous
    ? 'your code once the day is over, never your name'
    : 'your name and the time';
  return (
    <Notice
      icon={anonymous ? ShieldCheck : PenLine}
      title={`You would acknowledge as ${signature}`}
      text={`It says only that you received and read this version. The listing agent and the seller see ${seen}. It stays in the broker's record.`}
    />
  );
}

/** Disclosures come several at a time, so one leads on to the next. */
function OnwardButton({ copy }: { copy: DeliveredCopy }): ReactElement {
  const { goBack, replace } = useScreenRouter();
  const next = useWaitingCopies(copy.listing.id).find(({ id }) => id !== copy.id);
  return next ? (
    <Button
      label="Next document"
      onPress={() => replace(`/disclosures/documents/${next.documentId}`)}
    />
  ) : (
    <Button kind="secondary" label="Done" onPress={goBack} />
  );
}

function CopyDetails({ title, copy }: { title: string; copy: DeliveredCopy }): ReactElement {
  const { documentId, version, deliveredAt, listing, signature, status } = copy;
  const openPdf = useOpenPdf(complianceApi.download);
  const acknowledge = useWrite(complianceApi.acknowledge);
  const [hasOpened, setOpened] = useState(false);
  const isUnread = status === 'waiting' && !hasOpened;

  async function read(): Promise<void> {
    if (await openPdf({ documentId })) setOpened(true);
  }

  function nextStep(): ReactElement {
    if (isUnread) return <Button label="Read the PDF" onPress={read} />;
    if (status !== 'waiting') return <OnwardButton copy={copy} />;
    return (
      <Button
        label={`Acknowledge as ${signature}`}
        onPress={() => acknowledge({ documentId, signature })}
      />
    );
  }

  return (
    <Screen title={title} footer={nextStep()}>
      <HomeHeading home={listing} />
      <Card style={{ alignItems: 'center', paddingVertical: space(6) }}>
        <Avatar icon={FileText} tone="neutral" size={64} />
        <Text size="title" heading={2} center style={{ maxWidth: '100%' }}>
          {copy.title}
        </Text>
        <Text size="small" color="muted" center>
          {dotted(`Version ${version}`, `Delivered ${formatDate(deliveredAt, listing.timeZone)}`)}
        </Text>
        {!isUnread && <Button kind="secondary" compact label="Open the PDF" onPress={read} />}
      </Card>
      <CopyStatusNotice copy={copy} />
    </Screen>
  );
}

export function CopyScreen({ title }: { title: string }): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <LoadedScreen title={title} query={useRead(complianceApi.myCopy, { documentId })}>
      {(copy) => <CopyDetails key={copy.id} title={title} copy={copy} />}
    </LoadedScreen>
  );
}
