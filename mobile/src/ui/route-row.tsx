import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from './list-row';

/** A row that opens another screen. */
export function RouteRow({
  route,
  ...row
}: Omit<ComponentProps<typeof ListRow>, 'onPress'> & { route: string }): ReactElement {
  return <ListRow {...row} onPress={() => router.push(route)} />;
}
