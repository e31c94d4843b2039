import type { FileContent } from '@open-house/contract/core/endpoint';
import type { PhotoSize } from '@open-house/contract/core/links';
import { formatMoney } from '@open-house/contract/core/money';
import { formatFacts, formatPlace, type ListingCard } from '@open-house/contract/listings/listing';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import type { Message } from '@open-house/contract/messages/message';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useConnection } from '@/api/session';
import { useDevice } from '@/device/device';
import { StatusBadge } from '@/features/listings/status-badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { toast } from '@/ui/toast';

function HomeCard({ home }: { home: ListingCard }): ReactElement {
  return (
    <Card flush onPress={() => router.push(`/listings/${home.id}`)} style={styles.card}>
      <Photo photoId={home.coverPhotoId} style={{ aspectRatio: 1.8 }} />
      <Column gap={0} style={styles.words}>
        <Row wrap gap={1} justify="space-between">
          <Text size="title">{formatMoney(home.price)}</Text>
          {home.status !== 'active' && <StatusBadge status={home.status} />}
        </Row>
        <Text size="small">{formatFacts(home)}</Text>
        <Text size="small" color="muted">
          {`${home.address}\n${formatPlace(home)}`}
        </Text>
      </Column>
    </Card>
  );
}

function useOpenFile(mediaType: string): (file: Promise<FileContent>) => Promise<void> {
  const { sharing } = useDevice();
  return async (file) => {
    if ((await sharing.openFile(await file, mediaType)) === 'unavailable')
      toast.error("This device can't open that file.");
  };
}

const toDataUri = ({ bytes }: FileContent): string =>
  `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;

/** Fetched through the API, since an image's own request would carry no credentials. */
function SentPhoto({ id }: { id: string }): ReactElement {
  const { call } = useConnection();
  const open = useOpenFile(messagesApi.photo.download);
  const fetchPhoto = (size: PhotoSize): Promise<FileContent> =>
    call(messagesApi.photo, { photoMessageId: id, size });
  const { data: uri } = useQuery({
    queryKey: ['sent photo', { id }],
    queryFn: () => fetchPhoto('small').then(toDataUri),
    staleTime: Infinity,
  });
  return (
    <Card
      flush
      aria-label="Photo"
      onPress={() => open(fetchPhoto('large'))}
      style={[styles.card, styles.photo]}
    >
      <Icon of={ImageIcon} size={24} color="outline" />
      {uri !== undefined && <Image alt="" source={{ uri }} style={StyleSheet.absoluteFill} />}
    </Card>
  );
}

function SentPdf({ id, name }: { id: string; name: string }): ReactElement {
  const { call } = useConnection();
  const open = useOpenFile(messagesApi.pdf.download);
  return (
    <Card
      onPress={() => open(call(messagesApi.pdf, { pdfMessageId: id }))}
      style={[styles.card, styles.words]}
    >
      <Row>
        <Icon of={FileText} size={24} color="action" />
        <Text size="small" bold grow numberOfLines={2}>
          {name}
        </Text>
      </Row>
    </Card>
  );
}

/** What a message holds beside its words. */
export function Enclosure({ message }: { message: Message }): ReactElement | null {
  const { id, home, attachment } = message;
  if (!attachment) return home && <HomeCard home={home} />;
  return attachment.kind === 'photo' ? (
    <SentPhoto id={id} />
  ) : (
    <SentPdf id={id} name={attachment.name} />
  );
}

const styles = StyleSheet.create({
  card: { width: space(60), flexShrink: 1 },
  photo: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
  words: { padding: space(3) },
});
