// What both sides read of an offer.
import { describeHistory, statedTerms, waitingRequest } from '@open-house/contract/offers/describe';
import type { SentOffer } from '@open-house/contract/offers/offer';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TimelineStep } from '@/ui/timeline';
import { OfferStatusBadge } from './status-badge';

export interface OfferProps {
  offer: SentOffer;
}

export function OfferHeading({ offer }: OfferProps): ReactElement {
  const waiting = waitingRequest(offer);
  return (
    <>
      <HomeHeading home={offer.listing} badge={<OfferStatusBadge status={offer.status} />} />
      {waiting && (
        <Notice
          tone="warning"
          title={waiting.title}
          text={waiting.lines.join('\n') || waiting.when}
        />
      )}
    </>
  );
}

export function Facts({
  title,
  facts,
}: {
  title: string;
  facts: [label: string, words: string][];
}): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {facts.map(([label, words]) => (
          <Row key={label} align="flex-start">
            <Text grow size="small" color="muted">
              {label}
            </Text>
            <Text grow size="small" bold selectable>
              {words}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function OfferTerms({ offer }: OfferProps): ReactElement {
  return <Facts title="Terms" facts={statedTerms(offer)} />;
}

export function OfferHistory({ offer }: OfferProps): ReactElement {
  const entries = describeHistory(offer);
  return (
    <Section title="History">
      <Column gap={0}>
        {entries.map(({ title, when, lines }, index) => (
          <TimelineStep
            key={entries.length - index}
            icon={Check}
            tone={index === 0 ? 'positive' : 'neutral'}
            isLast={index === entries.length - 1}
          >
            <Text bold>{title}</Text>
            <Text size="small" color="muted">
              {[when, ...lines].join('\n')}
            </Text>
          </TimelineStep>
        ))}
      </Column>
    </Section>
  );
}

export function ClosingButton({ closingId }: { closingId: string }): ReactElement {
  return (
    <Button
      icon={KeyRound}
      label="Open the closing"
      onPress={() => router.push(`/closings/${closingId}`)}
    />
  );
}
