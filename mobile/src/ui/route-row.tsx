import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import type { Route } from '@/shell/route';
import { ListRow } from './list-row';

/** A row that opens another screen. */
export function RouteRow({
  route,
  ...row
}: Omit<ComponentProps<typeof ListRow>, 'onPress'> & { route: Route }): ReactElement {
  return <ListRow {...row} onPress={() => router.push(route)} />;
}
