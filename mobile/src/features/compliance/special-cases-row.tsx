import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ComplianceItem } from '@open-house/contract/compliance/item';
import { countOf } from '@open-house/contract/core/words';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export function SpecialCasesRow({ cases }: { cases: ComplianceItem[] }): ReactElement {
  const setApplicable = useWrite(complianceApi.setApplicable);
  const [isOpen, setOpen] = useState(false);

  async function add(disclosureId: string): Promise<void> {
    await setApplicable({ disclosureId, applicable: true });
    toast.success('Added to the checklist.');
  }

  return (
    <>
      <ListRow
        icon={ListPlus}
        title="Special cases"
        detail={`${countOf(cases.length, 'item')} that most lists can do without`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Special cases" onClose={() => setOpen(false)}>
          <Text color="muted">Add any that is true of this home.</Text>
          <RowGroup>
            {cases.map(({ id, title, rule }) => (
              <ListRow
                key={id}
                title={title}
                detail={rule?.onlyIf}
                trailing={
                  <Button
                    kind="secondary"
                    compact
                    label="Add"
                    aria-label={`Add: ${title}`}
                    onPress={() => add(id)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
