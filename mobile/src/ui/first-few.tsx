import { countOf } from '@open-house/contract/core/words';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './button';
import { Divider } from './layout';

const MORE_AT_A_TIME = 50;

interface LongList<Item> {
  items: readonly Item[];
  count: number;
  /** What one item is called, on the button. */
  noun: string;
}

/** The first `count` items, and a button for more while there are any. */
export function useFirstFew<Item>({
  items,
  count,
  noun,
}: LongList<Item>): [shown: Item[], showMore: ReactNode] {
  const [most, setMost] = useState(count);
  const more = Math.min(MORE_AT_A_TIME, items.length - most);
  return [
    items.slice(0, most),
    more > 0 && (
      <Button
        kind="quiet"
        compact
        label={`Show ${countOf(more, `more ${noun}`)}`}
        onPress={() => setMost(most + more)}
      />
    ),
  ];
}

interface FirstFewProps<Item> extends LongList<Item> {
  children: (item: Item) => ReactNode;
}

/** The start of a list inside a card, each item under a line, with a button for more. */
export function FirstFew<Item>({ children, ...list }: FirstFewProps<Item>): ReactElement {
  const [shown, showMore] = useFirstFew(list);
  return (
    <>
      {shown.map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {children(item)}
        </Fragment>
      ))}
      {showMore}
    </>
  );
}
