import { light } from '@open-house/contract/core/theme';
import { formatSpan } from '@open-house/contract/core/time';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { ATTENDANCE_SERIES, attendanceChart } from '@open-house/contract/reports/charts';
import { describeTurnout, formatCount } from '@open-house/contract/reports/describe';
import type { ReportContent } from '@open-house/contract/reports/report';
import { CONTENT_WIDTH, MARGIN, type Pdf } from '../../../pdf/pdf';
import { writeTable } from '../../../pdf/table';
import { drawHeading, drawLegend } from './parts';

const MOST_COLUMNS = 8;
const BAR = { step: 26, width: 22, tallest: 64 };
const CHART_HEIGHT = BAR.tallest + 72;

function drawChart(pdf: Pdf, { summary, listing }: ReportContent): void {
  const { columns, tallest } = attendanceChart(summary.attendance, listing.timeZone, MOST_COLUMNS);
  const width = CONTENT_WIDTH / columns.length;
  drawLegend(pdf, ATTENDANCE_SERIES);
  pdf.addSpace(BAR.tallest + 22);
  pdf.rule();
  const floor = pdf.doc.y;
  const caption = { size: 8, align: 'center', lines: 2 } as const;

  for (const [index, column] of columns.entries()) {
    const left = MARGIN + index * width;
    for (const [place, { key, fill, edge }] of ATTENDANCE_SERIES.entries()) {
      const x = left + width / 2 + (place - 1) * BAR.step;
      const height = (BAR.tallest * (column[key] ?? 0)) / tallest;
      const y = floor - height;
      pdf.write(formatCount(column[key]), { ...caption, x, y: y - 13, width: BAR.step });
      if (height === 0) continue;
      pdf.doc.rect(x + (BAR.step - BAR.width) / 2, y, BAR.width, height);
      pdf.doc.lineWidth(0.6).fillAndStroke(light[fill], light[edge]);
    }
    pdf.write(column.label, { ...caption, x: left, y: floor + 5, width, color: 'muted' });
  }
}

export function drawAttendance(pdf: Pdf, report: ReportContent): void {
  const { summary, listing } = report;
  const hasEvents = summary.attendance.length > 0;
  drawHeading(pdf, 'Attendance', describeTurnout(summary), hasEvents ? CHART_HEIGHT : 14);
  if (!hasEvents) return pdf.write('No open houses or showings on these days.', { color: 'muted' });
  const bottom = pdf.doc.y + CHART_HEIGHT;
  drawChart(pdf, report);
  pdf.doc.y = bottom;
  writeTable(
    pdf,
    [
      { title: 'When', share: 4, cell: (event) => formatSpan(event, listing.timeZone) },
      { title: 'Event', share: 3, cell: ({ type }) => EVENT_TYPES[type] },
      { title: 'RSVPs', share: 1, align: 'right', cell: ({ rsvps }) => formatCount(rsvps) },
      { title: 'Visits', share: 1, align: 'right', cell: ({ visits }) => formatCount(visits) },
    ],
    summary.attendance,
  );
}
