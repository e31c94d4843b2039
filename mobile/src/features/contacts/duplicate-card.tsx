import {
  SHARED_DETAILS,
  type Duplicate,
  type ListedContact,
} from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { listOf } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ContactLines } from './contact-row';

interface DuplicateCardProps extends Omit<Duplicate, 'id'> {
  /** On the first one's own screen, which need not show it again. */
  showsOnlySecond?: boolean;
  onMerged?: (kept: Pick<ListedContact, 'id'>) => void;
}

export function DuplicateCard({
  first,
  second,
  shared,
  showsOnlySecond,
  onMerged,
}: DuplicateCardProps): ReactElement {
  const confirm = useConfirm();
  const merge = useWrite(contactsApi.merge);
  const keepApart = useWrite(contactsApi.keepApart);
  const pair = { contactId: first.id, otherId: second.id };
  const names = listOf([first.name, second.name]);

  async function askThenMerge(): Promise<void> {
    const message =
      "They become one contact, with every number, note and visit of both. This can't be undone.";
    if (!(await confirm({ title: `Merge ${names}?`, message, action: 'Merge them' }))) return;
    const kept = await merge(pair);
    toast.success(`Merged into ${kept.name}.`);
    onMerged?.(kept);
  }

  return (
    <Card role="group" aria-label={names}>
      <Text size="small" color="muted">
        {`One person? They have the same ${listOf(shared.map((detail) => SHARED_DETAILS[detail]))}.`}
      </Text>
      {(showsOnlySecond ? [second] : [first, second]).map((contact) => (
        <Row key={contact.id}>
          <Avatar name={contact.name} />
          <ContactLines {...contact} />
        </Row>
      ))}
      <Row wrap gap={2}>
        <Button kind="secondary" compact grow label="Keep apart" onPress={() => keepApart(pair)} />
        <Button kind="secondary" compact grow label="Merge" onPress={askThenMerge} />
      </Row>
    </Card>
  );
}
