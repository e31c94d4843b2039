import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { isOutstanding, type ItemDetail } from '@open-house/contract/compliance/item';
import type { PaperInput } from '@open-house/contract/compliance/record';
import { isLenders } from '@open-house/contract/compliance/rule';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button, IconButton } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { useScreenRouter } from '@/ui/use-screen-router';
import { DeliverSheet } from './deliver-sheet';
import { PaperSheet } from './paper-sheet';

export function ItemActions({ item }: { item: ItemDetail }): ReactElement {
  const [sheet, setSheet] = useState<'deliver' | PaperInput['kind']>();
  const close = (): void => setSheet(undefined);
  if (isLenders(item.duty))
    return (
      <Button
        label="Open the closing tracker"
        onPress={() => router.push(`/listings/${item.listingId}/closing`)}
      />
    );

  const mainKind = isOutstanding(item) ? 'primary' : 'secondary';
  return (
    <Row wrap gap={2}>
      {item.duty === 'post' ? (
        <Button grow kind={mainKind} label="Mark as posted" onPress={() => setSheet('posted')} />
      ) : (
        <>
          <Button
            grow
            compact
            kind="secondary"
            label="Record a signature"
            onPress={() => setSheet('signed_on_paper')}
          />
          <Button
            grow
            compact
            kind={mainKind}
            label="Deliver"
            onPress={() => setSheet(item.rule?.isPaperOnly ? 'delivered_on_paper' : 'deliver')}
          />
        </>
      )}
      {sheet === 'deliver' && (
        <DeliverSheet item={item} onPaper={() => setSheet('delivered_on_paper')} onClose={close} />
      )}
      {sheet && sheet !== 'deliver' && <PaperSheet item={item} kind={sheet} onClose={close} />}
    </Row>
  );
}

export function RemoveItemButton({ item }: { item: ItemDetail }): ReactElement {
  const removeItem = useWrite(complianceApi.removeItem);
  const confirm = useConfirm();
  const { goBack } = useScreenRouter();

  async function remove(): Promise<void> {
    const question = {
      title: 'Remove this item?',
      message: 'It leaves the checklist, with any PDF that you attached.',
      action: 'Remove',
    };
    if (await confirm(question)) await removeItem({ disclosureId: item.id }).then(goBack);
  }
  return <IconButton label="Remove this item" icon={Trash} onPress={remove} />;
}
