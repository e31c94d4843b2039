import { offersApi } from '@open-house/contract/offers/endpoints';
import type { Actor } from '@open-house/contract/offers/offer';
import { NO_LETTERS } from '@open-house/contract/offers/term-fields';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useOpenPdf } from '@/api/use-open-pdf';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { PdfButton } from '@/ui/pdf-button';
import { Text } from '@/ui/text';
import type { OfferProps } from './offer-parts';

/** A seller is no `actor`, and only reads. */
export function OfferFiles({
  offer: { id: offerId, files },
  actor,
}: OfferProps & { actor: Actor | null }): ReactElement {
  const [attach, detach] = [useWrite(offersApi.attach), useWrite(offersApi.detach)];
  const openPdf = useOpenPdf(offersApi.download);
  const confirm = useConfirm();

  async function remove(offerFileId: string, name: string): Promise<void> {
    const message = `The history will say that ${name} was removed.`;
    if (await confirm({ title: 'Remove this PDF?', message, action: 'Remove it' }))
      await detach({ offerId, offerFileId });
  }

  return (
    <Section title="Signed PDFs">
      {files.length === 0 && <Text color="muted">None attached yet.</Text>}
      {files.map(({ id, name, ...file }) => (
        <Row key={id} gap={1}>
          <Column grow>
            <RowGroup>
              <ListRow
                icon={FileText}
                title={name}
                onPress={() => openPdf({ offerId, offerFileId: id })}
              />
            </RowGroup>
          </Column>
          {file.actor === actor && (
            <IconButton
              icon={Trash}
              color="muted"
              label={`Remove ${name}`}
              onPress={() => remove(id, name)}
            />
          )}
        </Row>
      ))}
      {actor && (
        <>
          <PdfButton
            label="Attach a PDF"
            upload={(file, onProgress) => attach({ offerId, file }, onProgress)}
          />
          <Text size="small" color="muted">
            {NO_LETTERS}
          </Text>
        </>
      )}
    </Section>
  );
}
