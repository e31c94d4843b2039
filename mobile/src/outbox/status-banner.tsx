import { countOf, dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useConnection, useIsOffline, useObserved } from '@/api/session';
import type { Route } from '@/shell/route';
import { Icon, type IconType } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { useLiveRegion } from '@/ui/live-region';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { MIN_TARGET, space, useTone, type Tone } from '@/ui/theme';
import { useUnsent } from './use-unsent';

interface BannerProps {
  icon: IconType;
  tone: Tone;
  text: string;
  route?: Route;
}

function Banner({ icon, tone, text, route }: BannerProps): ReactElement {
  const { ink, fill } = useTone(tone);
  const liveRegion = useLiveRegion(text);
  const content = (
    <Row
      gap={2}
      justify="center"
      style={{ minHeight: route ? MIN_TARGET : space(8), paddingHorizontal: space(4) }}
    >
      <Icon of={icon} size={16} color={ink} />
      <Text size="small" bold color={ink}>
        {text}
      </Text>
      {route && <Icon of={ChevronRight} size={16} color={ink} />}
    </Row>
  );
  return (
    <View {...liveRegion} style={{ backgroundColor: fill }}>
      {route ? (
        <Tappable role="link" onPress={() => router.navigate(route)}>
          {content}
        </Tappable>
      ) : (
        content
      )}
    </View>
  );
}

/** Says on every screen when the app is offline, out of date, signed out, or holding something unsent. */
export function StatusBanner(): ReactElement | null {
  const { isExpired: expiry, isOutOfDate: staleness } = useConnection();
  const isOffline = useIsOffline();
  const isExpired = useObserved(expiry);
  const isOutOfDate = useObserved(staleness);
  const { entries, isBehind } = useUnsent();
  const refusedCount = entries.filter(({ refusal }) => refusal).length;
  const waiting =
    isBehind && entries.length > refusedCount && `${entries.length - refusedCount} waiting to send`;
  const refused = refusedCount > 0 && `${countOf(refusedCount, 'entry', 'entries')} not accepted`;

  if (isExpired)
    return (
      <Banner
        icon={CircleAlert}
        tone="warning"
        text={dotted('Session ended. Sign in again', waiting)}
        route="/sign-in"
      />
    );
  const outOfDate = isOffline ? 'May be out of date' : 'This screen may be out of date. Retrying…';
  const text = dotted(isOffline && 'Offline', waiting, refused, isOutOfDate && outOfDate);
  if (!text) return null;
  const onlineIcon = waiting ? CloudUpload : RefreshCw;
  const icon = isOffline ? CloudOff : onlineIcon;
  return (
    <Banner
      icon={refused ? CircleAlert : icon}
      tone={refused ? 'danger' : 'warning'}
      text={text}
      route={waiting || refused ? '/outbox' : undefined}
    />
  );
}
