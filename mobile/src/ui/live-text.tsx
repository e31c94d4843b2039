import type { ComponentProps, ReactElement } from 'react';
import { useLiveRegion } from './live-region';
import { Text } from './text';

/** Words that a screen reader reads out as they appear or change. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  return <Text {...useLiveRegion(props.children)} {...props} />;
}
