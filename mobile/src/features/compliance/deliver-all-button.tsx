import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ComplianceItem } from '@open-house/contract/compliance/item';
import { countOf } from '@open-house/contract/core/words';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

interface DeliverAllButtonProps {
  items: ComplianceItem[];
  buyerName: string;
}

export function DeliverAllButton({ items, buyerName }: DeliverAllButtonProps): ReactElement {
  const deliver = useWrite(complianceApi.deliver);
  const confirm = useConfirm();
  const pdfs = countOf(items.length, 'PDF');

  async function deliverAll(): Promise<void> {
    const titles = items.map(({ title }) => `• ${title}`).join('\n');
    const isConfirmed = await confirm({
      title: `Deliver ${pdfs}?`,
      message: `${buyerName} is told at once, and a delivery can't be taken back.\n\n${titles}`,
      action: 'Deliver',
    });
    if (!isConfirmed) return;
    await Promise.all(items.map(({ id }) => deliver({ disclosureId: id, to: 'buyer' })));
    toast.success('Delivered.');
  }

  return <Button icon={Send} label={`Deliver ${pdfs} to the buyer`} onPress={deliverAll} />;
}
