import type { Segment } from '@open-house/contract/reports/charts';
import { formatCount } from '@open-house/contract/reports/describe';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { radius, space, useColors, type Color } from '@/ui/theme';

interface ChartProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Chart({ title, detail, children }: ChartProps): ReactElement {
  return (
    <Column role="group" aria-label={title} gap={2}>
      <Row wrap gap={1} justify="space-between">
        <Text bold>{title}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

interface BarRowProps {
  label: string;
  size: number;
  total: number;
}

export function BarRow({ label, size, total }: BarRowProps): ReactElement {
  return (
    <Row gap={2}>
      <Text size="small" style={{ width: space(30) }}>
        {label}
      </Text>
      <Column aria-hidden grow>
        <ProgressBar label={label} share={total > 0 ? size / total : 0} />
      </Column>
      <Text size="small" bold style={{ minWidth: space(7), textAlign: 'right' }}>
        {formatCount(total > 0 ? size : null)}
      </Text>
    </Row>
  );
}

/** Only a picture: the words beside it must give its figures. */
export function StackedBar({
  segments,
  thin,
}: {
  segments: Segment[];
  thin?: boolean;
}): ReactElement {
  const colors = useColors();
  const filled = segments.filter(({ size }) => size > 0);
  const look = {
    height: space(thin ? 2 : 4),
    backgroundColor: filled.length > 0 ? undefined : colors.sunken,
  };
  return (
    <Row aria-hidden gap={0.5} align="stretch" style={[styles.bar, look]}>
      {filled.map(({ label, size, color }) => (
        <View key={label} style={{ flex: size, backgroundColor: colors[color] }} />
      ))}
    </Row>
  );
}

export function Legend({
  entries,
}: {
  entries: readonly { label: string; fill: Color; edge?: Color }[];
}): ReactElement {
  const colors = useColors();
  return (
    <Row wrap gap={1} style={{ columnGap: space(3) }}>
      {entries.map(({ label, fill, edge = fill }) => (
        <Row key={label} gap={1}>
          <View
            style={[styles.dot, { backgroundColor: colors[fill], borderColor: colors[edge] }]}
          />
          <Text size="small">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill, overflow: 'hidden' },
  dot: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 1 },
});
