import { formatDate } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import { formatPeriod, type ReportCard } from '@open-house/contract/reports/report';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Card } from '@/ui/card';
import { Divider, Row } from '@/ui/layout';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';

export function ReportLink({ report }: { report: ReportCard }): ReactElement {
  const { id, listing, summary, sentAt } = report;
  return (
    <Card onPress={() => router.push(`/reports/${id}`)} style={{ flexGrow: 1 }}>
      <HomeHeading home={listing} detail={formatPeriod(report)} />
      <Divider />
      <Row gap={1}>
        <Text size="small" color="muted" grow>
          {dotted(countOf(summary.visits, 'visit'), `Sent ${formatDate(sentAt, listing.timeZone)}`)}
        </Text>
        {summary.averageOverall !== null && (
          <Stars label="Overall" rating={summary.averageOverall} size={14} />
        )}
      </Row>
    </Card>
  );
}
