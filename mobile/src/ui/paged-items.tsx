import { Fragment, type ReactNode } from 'react';
import type { PagedQuery } from '@/api/queries';
import { Button } from './button';
import { Loaded } from './states';

interface PagedItemsProps<Item> {
  query: PagedQuery<{ items: Item[] }>;
  renderItem: (item: Item) => ReactNode;
  empty?: ReactNode;
}

/** A short list inside a screen that scrolls by itself. It grows by a button. */
export function PagedItems<Item extends { id: string }>({
  query,
  renderItem,
  empty,
}: PagedItemsProps<Item>): ReactNode {
  return (
    <Loaded query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return empty;
        return (
          <>
            {items.map((item) => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
            {query.hasNextPage && (
              <Button
                kind="quiet"
                compact
                label="Show more"
                onPress={() => query.fetchNextPage()}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
