import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type Edge,
} from 'react-native-safe-area-context';

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];

/** Tells its children that something else keeps clear of these edges, so that they need not. */
export function EdgesTaken({
  edges,
  children,
}: {
  edges: Edge[];
  children: ReactNode;
}): ReactElement {
  const insets = { ...useSafeAreaInsets() };
  for (const edge of edges) insets[edge] = 0;
  const { top, right, bottom, left } = insets;
  const remaining = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}

/** Keeps clear of the status bar, the home bar and a notch. One inside another adds nothing. */
export function SafeArea({
  edges = ALL_EDGES,
  style,
  children,
  ...props
}: ViewProps & { edges?: Edge[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const [paddingTop, paddingRight, paddingBottom, paddingLeft] = ALL_EDGES.map((edge) =>
    edges.includes(edge) ? insets[edge] : 0,
  );
  return (
    <View {...props} style={[style, { paddingTop, paddingRight, paddingBottom, paddingLeft }]}>
      <EdgesTaken edges={edges}>{children}</EdgesTaken>
    </View>
  );
}
