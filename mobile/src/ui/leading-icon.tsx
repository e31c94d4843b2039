import type { ComponentProps, ReactElement } from 'react';
import { Icon } from './icon';
import { Column } from './layout';
import { typeSizes, useTextGrowth } from './theme';

/** Stays level with the first line of the words beside it, however large they grow. */
export function LeadingIcon({
  beside,
  ...icon
}: ComponentProps<typeof Icon> & { beside: 'body' | 'small' }): ReactElement {
  return (
    <Column justify="center" style={{ height: typeSizes[beside].lineHeight * useTextGrowth() }}>
      <Icon {...icon} />
    </Column>
  );
}
