import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useDevice } from '@/device/device';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { BAR_TEXT_GROWTH, Text } from '@/ui/text';
import { radius, space, useColors, type Color } from '@/ui/theme';
import { HOLD_SECONDS, useHold } from './use-hold';

const RING = space(10);
const STROKE = 3;
const RADIUS = (RING - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;

const SEND_NOW = { name: 'panic', label: 'Send panic alert now' };

// Only with this handler set does react-native-web keep a long touch from opening the context menu.
const WEB_HOLD = Platform.OS === 'web' && { delayPressIn: 0, onLongPress: (): void => {} };

function Ring({ progress, color }: { progress: number; color: Color }): ReactElement {
  const circle = {
    cx: RING / 2,
    cy: RING / 2,
    r: RADIUS,
    fill: 'none',
    stroke: useColors()[color],
    strokeWidth: STROKE,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={styles.ring}>
      <View style={styles.fromTop}>
        <Svg width={RING} height={RING}>
          <Circle {...circle} opacity={0.25} />
          <Circle {...circle} strokeDasharray={[ROUND * progress, ROUND]} />
        </Svg>
      </View>
      <Icon of={Siren} color={color} />
    </Column>
  );
}

export function HoldButton({ onFire }: { onFire: () => void }): ReactElement {
  const { haptics } = useDevice();
  const { danger, dangerSoft } = useColors();

  function fire(): void {
    haptics.confirm();
    onFire();
  }

  const { progress, begin, letGo } = useHold(fire);
  const isHeld = progress !== null;
  const ink = isHeld ? 'onDanger' : 'danger';
  return (
    <View>
      <Pressable
        role="button"
        aria-label={`Panic button. Hold for ${HOLD_SECONDS} seconds`}
        accessibilityActions={[SEND_NOW]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === SEND_NOW.name && fire()
        }
        onPressIn={begin}
        onPressOut={letGo}
        onBlur={letGo}
        cancelable={false}
        pressRetentionOffset={space(20)}
        android_disableSound
        {...WEB_HOLD}
        style={[styles.button, { backgroundColor: isHeld ? danger : dangerSoft }]}
      >
        <Ring progress={progress ?? 0} color={ink} />
        <Row grow wrap gap={0} justify="space-between" style={{ columnGap: space(2) }}>
          <Text bold color={ink} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
            Panic button
          </Text>
          <Text size="small" color={ink} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
            {isHeld ? 'Let go to cancel' : `Hold for ${HOLD_SECONDS} seconds`}
          </Text>
        </Row>
      </Pressable>
      {/* A browser has no custom actions, and its screen readers click where others would hold. */}
      {Platform.OS === 'web' && (
        <Pressable
          role="button"
          aria-label={SEND_NOW.label}
          tabIndex={-1}
          onPress={fire}
          style={styles.forScreenReaders}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    padding: space(1),
    paddingRight: space(4),
    borderRadius: radius.pill,
    userSelect: 'none',
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
  ring: { width: RING, height: RING },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  // Behind the button, where no finger or pointer can land on it.
  forScreenReaders: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: 1,
    height: 1,
    zIndex: -1,
  },
});
