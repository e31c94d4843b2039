import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';

export const RATINGS = [1, 2, 3, 4, 5];

export function Stars({
  rating,
  label,
  size = 16,
}: {
  rating: number;
  label: string;
  size?: number;
}): ReactElement {
  const stars = (filled: boolean): ReactElement[] =>
    RATINGS.map((star) => <Icon key={star} of={Star} size={size} color="gold" filled={filled} />);
  return (
    <View accessible role="img" aria-label={`${label}: ${rating} out of 5`}>
      <Row gap={0}>{stars(false)}</Row>
      <Row gap={0} style={{ position: 'absolute', width: rating * size, overflow: 'hidden' }}>
        {stars(true)}
      </Row>
    </View>
  );
}
