import type { ReactElement } from 'react';
import { PagedList, type PagedListProps } from './paged-list';
import { ScreenFrame, type ScreenProps } from './screen';

export function ListScreen<Item extends { id: string }>(
  props: ScreenProps & PagedListProps<Item>,
): ReactElement {
  return (
    <ScreenFrame {...props}>
      <PagedList {...props} />
    </ScreenFrame>
  );
}
