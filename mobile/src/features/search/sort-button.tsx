import { SORTS, type Search } from '@open-house/contract/search/endpoints';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/form/choice-field';
import { Sheet } from '@/ui/sheet';

type Sort = NonNullable<Search['sort']>;

export function SortButton({
  sort,
  onChange,
}: {
  sort: Sort;
  onChange: (sort: Sort) => void;
}): ReactElement {
  const [isChoosing, setChoosing] = useState(false);

  function choose(chosen: Sort): void {
    setChoosing(false);
    onChange(chosen);
  }

  return (
    <>
      <Button
        kind="quiet"
        compact
        icon={ArrowUpDown}
        label={`Sort: ${SORTS[sort]}`}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Sort by" onClose={() => setChoosing(false)}>
          <Choices label="Sort by" options={SORTS} value={sort} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
