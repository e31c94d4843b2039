import { Fragment, useState, type ComponentType, type ReactNode } from 'react';
import { itemsOf, type PagedQuery } from '@/api/queries';
import { Button } from './button';
import { Loaded } from './states';

interface PagedItemsProps<Item> {
  query: PagedQuery<{ items: Item[] }>;
  renderItem: (item: Item) => ReactNode;
  empty?: ReactNode;
  /** How many show before the button is first pressed, where a whole page is too many. */
  first?: number;
  /** Holds the items, as a `RowGroup` does. */
  within?: ComponentType<{ children: ReactNode }>;
}

/** A short list inside a screen that scrolls by itself. It grows by a button. */
export function PagedItems<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  first,
  within: Holder = Fragment,
}: PagedItemsProps<Item>): ReactNode {
  const [most, setMost] = useState(first);
  const items = itemsOf(query.data);
  const shown = items.slice(0, most);
  const isCut = shown.length < items.length;

  async function showMore(): Promise<void> {
    setMost(undefined);
    if (!isCut) await query.fetchNextPage();
  }

  if (items.length === 0) return <Loaded query={query}>{() => empty}</Loaded>;
  return (
    <>
      <Holder>
        {shown.map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </Holder>
      {(isCut || query.hasNextPage) && (
        <Button kind="quiet" compact label="Show more" onPress={showMore} />
      )}
    </>
  );
}
