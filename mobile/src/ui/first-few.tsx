import { countOf } from '@open-house/contract/core/words';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './button';
import { Divider } from './layout';

const MORE_AT_A_TIME = 50;

interface FirstFewProps<Item> {
  items: readonly Item[];
  count: number;
  /** What one item is called, on the button. */
  noun: string;
  children: (item: Item) => ReactNode;
}

/** The start of a list inside a card, each item under a line, with a button for more. */
export function FirstFew<Item>({
  items,
  count,
  noun,
  children,
}: FirstFewProps<Item>): ReactElement {
  const [shown, setShown] = useState(count);
  const more = Math.min(MORE_AT_A_TIME, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {children(item)}
        </Fragment>
      ))}
      {more > 0 && (
        <Button
          kind="quiet"
          compact
          label={`Show ${countOf(more, `more ${noun}`)}`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}
