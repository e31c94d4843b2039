import { initialsOf } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { Icon, type IconType } from './icon';
import { Column } from './layout';
import { Photo } from './photo';
import { Text } from './text';
import { radius, useTone, type Tone } from './theme';

interface AvatarProps {
  /** Shows the photo, else the icon, else the name's initials. */
  photoId?: string | null;
  icon?: IconType;
  name?: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({
  photoId,
  icon,
  name = '',
  size = 44,
  tone = 'positive',
}: AvatarProps): ReactElement {
  const { ink, fill } = useTone(tone);
  const disc = { width: size, height: size, borderRadius: radius.pill };
  if (photoId) return <Photo photoId={photoId} style={disc} />;
  return (
    <Column aria-hidden align="center" justify="center" style={[disc, { backgroundColor: fill }]}>
      {icon ? (
        <Icon of={icon} size={size * 0.45} color={ink} />
      ) : (
        <Text bold size={size > 56 ? 'title' : 'small'} color={ink} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </Column>
  );
}
