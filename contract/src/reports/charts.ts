// What the charts show. The app and the PDF each draw them in their own way.
import { CLOSE_WINDOWS } from '../buyers/buyer-profile';
import type { Palette } from '../core/theme';
import { formatDayWithoutYear } from '../core/time';
import { valuesOf } from '../core/words';
import { INTERESTS, PRICE_OPINIONS, type PriceOpinion } from '../feedback/feedback';
import { formatPercent } from './describe';
import type { ByPriceOpinion, EventAttendance, Figures } from './figures';

type Color = keyof Palette;

interface Bar {
  label: string;
  size: number;
}

export type Segment = Bar & { color: Color };

const PRICE_COLORS: Record<PriceOpinion, Color> = { low: 'slate', fair: 'action', high: 'gold' };

export function priceSegments(sizes: ByPriceOpinion | null): Segment[] {
  return valuesOf(PRICE_OPINIONS).map((opinion) => ({
    label: PRICE_OPINIONS[opinion],
    color: PRICE_COLORS[opinion],
    size: sizes?.[opinion] ?? 0,
  }));
}

export function priceLegend(split: ByPriceOpinion | null): { label: string; fill: Color }[] {
  return priceSegments(split).map(({ label, size, color }) => ({
    label: `${label} ${formatPercent(split && size)}`,
    fill: color,
  }));
}

export interface Breakdown {
  title: string;
  total: number;
  bars: Bar[];
}

export function buyerBreakdowns({ interest, closeWindows }: Figures): Breakdown[] {
  const charts = {
    Interest: valuesOf(INTERESTS)
      .reverse()
      .map((level) => ({ label: INTERESTS[level], size: interest[level] })),
    'Ready to close in': valuesOf(CLOSE_WINDOWS).map((months) => ({
      label: CLOSE_WINDOWS[months],
      size: closeWindows[months],
    })),
  };
  return Object.entries(charts).map(([title, bars]) => ({
    title,
    bars,
    total: bars.reduce((sum, { size }) => sum + size, 0),
  }));
}

export const ATTENDANCE_SERIES = [
  { key: 'rsvps', label: 'RSVPs', fill: 'sunken', edge: 'outline' },
  { key: 'visits', label: 'Visits', fill: 'action', edge: 'action' },
] as const;

export type AttendanceColumn = Pick<EventAttendance, 'id' | 'rsvps' | 'visits'> & { label: string };

/** The open houses that fit, up to the next one. Private showings share the last column. */
export function attendanceChart(
  attendance: EventAttendance[],
  timeZone: string,
  mostColumns: number,
): { columns: AttendanceColumn[]; tallest: number; leftOut: number } {
  const openHouses = attendance.filter(({ type }) => type === 'open_house');
  const next = openHouses.find(({ visits }) => visits === null);
  const columns = openHouses
    .filter((event) => event.visits !== null || event === next)
    .map(({ id, start, rsvps, visits }) => {
      const label = formatDayWithoutYear(start, timeZone).replace(', ', '\n');
      return { id, label, rsvps, visits };
    });
  const showings = attendance.filter(({ type }) => type === 'private');
  if (showings.length > 0) {
    const held = showings.flatMap(({ visits }) => visits ?? []);
    columns.push({
      id: 'private',
      label: 'Private',
      rsvps: showings.reduce((sum, { rsvps }) => sum + rsvps, 0),
      visits: held.length > 0 ? held.reduce((sum, visits) => sum + visits) : null,
    });
  }
  const shown = columns.slice(-mostColumns);
  return {
    columns: shown,
    tallest: Math.max(1, ...shown.flatMap(({ rsvps, visits }) => [rsvps, visits ?? 0])),
    leftOut: columns.length - shown.length,
  };
}
