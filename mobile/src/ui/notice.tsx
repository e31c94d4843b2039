import { dotted } from '@open-house/contract/core/words';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { OnTintContext } from './button';
import type { IconType } from './icon';
import { Column, Row } from './layout';
import { LeadingIcon } from './leading-icon';
import { useLiveRegion } from './live-region';
import { Text } from './text';
import { radius, space, useTone, type Tone } from './theme';

const ICONS: Record<Tone, IconType> = {
  neutral: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconType;
  /** A screen reader reads it out as it appears. */
  interrupts?: boolean;
  action?: ReactNode;
}

export function Notice({
  text,
  title,
  tone = 'neutral',
  icon = ICONS[tone],
  interrupts = tone === 'danger',
  action,
}: NoticeProps): ReactElement {
  const { ink, fill } = useTone(tone);
  const liveRegion = useLiveRegion(interrupts && dotted(title, text), 'alert');
  return (
    <Row
      {...liveRegion}
      align="flex-start"
      style={{
        width: '100%',
        backgroundColor: fill,
        borderRadius: radius.control,
        padding: space(3),
      }}
    >
      <LeadingIcon beside="small" of={icon} color={ink} />
      <Column gap={1} grow>
        {title && (
          <Text size="small" bold color={ink}>
            {title}
          </Text>
        )}
        <Text size="small" color={ink}>
          {text}
        </Text>
        {action && (
          <Row wrap gap={2} style={{ marginTop: space(1) }}>
            <OnTintContext value>{action}</OnTintContext>
          </Row>
        )}
      </Column>
    </Row>
  );
}
