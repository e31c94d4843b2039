import { countOf } from '@open-house/contract/core/words';
import {
  ATTENDANCE_SERIES,
  attendanceChart,
  type AttendanceColumn,
} from '@open-house/contract/reports/charts';
import { describeTurnout, formatCount } from '@open-house/contract/reports/describe';
import type { Figures } from '@open-house/contract/reports/figures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { BAR_TEXT_GROWTH, Text } from '@/ui/text';
import { space, useColors, useIsDesk } from '@/ui/theme';
import { Chart, Legend } from './chart-parts';

const ON_A_PHONE = { mostColumns: 5, height: space(18) };
const AT_A_DESK = { mostColumns: 7, height: space(30) };
const ROOM_FOR_COUNT = space(5);

interface BarsProps {
  column: AttendanceColumn;
  tallest: number;
  fullHeight: number;
}

function Bars({ column, tallest, fullHeight }: BarsProps): ReactElement {
  const colors = useColors();
  const spoken = `${column.label.replace('\n', ' ')}: ${describeTurnout(column)}`;
  return (
    <Column accessible role="img" aria-label={spoken} gap={1} grow>
      <Row
        gap={0.5}
        align="flex-end"
        justify="center"
        style={{
          height: fullHeight + ROOM_FOR_COUNT,
          borderBottomWidth: 1,
          borderColor: colors.line,
        }}
      >
        {ATTENDANCE_SERIES.map(({ key, fill, edge }) => {
          const height = (fullHeight * (column[key] ?? 0)) / tallest;
          const look = { height, backgroundColor: colors[fill], borderColor: colors[edge] };
          return (
            <Column key={key} gap={0} align="center">
              <Text
                size="caption"
                maxFontSizeMultiplier={BAR_TEXT_GROWTH}
                bold={key === 'visits'}
                color={key === 'visits' ? 'text' : 'muted'}
              >
                {formatCount(column[key])}
              </Text>
              <View style={[styles.slot, height > 0 && [styles.bar, look]]} />
            </Column>
          );
        })}
      </Row>
      <Text size="caption" color="muted" center maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {column.label}
      </Text>
    </Column>
  );
}

export function AttendanceChart({
  summary,
  timeZone,
}: {
  summary: Figures;
  timeZone: string;
}): ReactElement {
  const { mostColumns, height } = useIsDesk() ? AT_A_DESK : ON_A_PHONE;
  const { columns, tallest, leftOut } = attendanceChart(summary.attendance, timeZone, mostColumns);
  if (columns.length === 0) return <Chart title="Attendance" detail="No events" />;
  return (
    <Chart title="Attendance" detail={countOf(summary.attendance.length, 'event')}>
      <Row gap={0} align="flex-start">
        {columns.map((column) => (
          <Bars key={column.id} column={column} tallest={tallest} fullHeight={height} />
        ))}
      </Row>
      <Row wrap gap={1} justify="space-between">
        <Legend entries={ATTENDANCE_SERIES} />
        {leftOut > 0 && (
          <Text size="caption" color="muted">
            {leftOut} earlier not shown
          </Text>
        )}
      </Row>
    </Chart>
  );
}

const styles = StyleSheet.create({
  slot: { width: space(5) },
  bar: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: space(1),
    borderTopRightRadius: space(1),
  },
});
