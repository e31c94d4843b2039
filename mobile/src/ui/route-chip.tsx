import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Route } from '@/shell/route';
import { Chip } from './chip';
import type { IconType } from './icon';

interface RouteChipProps {
  route: Route;
  icon: IconType;
  label: string;
}

/** A chip that opens another screen. */
export function RouteChip({ route, ...chip }: RouteChipProps): ReactElement {
  return <Chip {...chip} role="button" onPress={() => router.push(route)} />;
}
