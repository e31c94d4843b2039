import { INTERESTS, type Opinions } from '@open-house/contract/feedback/feedback';
import { describeTags } from '@open-house/contract/feedback/tags';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';

export function FeedbackSummary({ feedback }: { feedback: Opinions }): ReactElement {
  const { overall, condition, priceOpinion, interest, tags, comment } = feedback;
  return (
    <Column>
      <Row wrap gap={6}>
        {Object.entries({ Overall: overall, Condition: condition }).map(([label, rating]) => (
          <Column key={label} gap={1}>
            <Text aria-hidden size="caption" color="muted">
              {label}
            </Text>
            <Stars label={label} rating={rating} />
          </Column>
        ))}
      </Row>
      <Row wrap gap={2}>
        <Badge label={INTERESTS[interest]} tone={interest === 'strong' ? 'positive' : 'neutral'} />
        <Badge
          label={`Price seems ${priceOpinion}`}
          tone={priceOpinion === 'high' ? 'warning' : 'neutral'}
        />
      </Row>
      {tags?.length ? (
        <Text size="small" color="muted">
          {describeTags(tags)}
        </Text>
      ) : null}
      {comment ? <Text>“{comment}”</Text> : null}
    </Column>
  );
}
