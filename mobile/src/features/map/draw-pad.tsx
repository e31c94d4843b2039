import { MAX_AREA_CORNERS } from '@open-house/contract/map/geometry';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { webStyle } from '@/ui/web-style';

type Spot = [across: number, down: number];

/** A stroke of fewer points is a slip of the finger. */
const FEWEST_POINTS = 6;

/** Covers the map while a shape is drawn. Its corners come as shares of the width and the height. */
export function DrawPad({ onDrawn }: { onDrawn: (corners: Spot[]) => void }): ReactElement {
  const { action } = useColors();
  const size = useRef({ width: 1, height: 1 });
  const [stroke, setStroke] = useState<Spot[]>([]);

  function extend({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    setStroke((earlier) => [...earlier, [locationX, locationY]]);
  }

  function finish(): void {
    const { width, height } = size.current;
    const step = Math.ceil(stroke.length / MAX_AREA_CORNERS);
    const corners = stroke.filter((_, index) => index % step === 0);
    setStroke([]);
    if (stroke.length >= FEWEST_POINTS) onDrawn(corners.map(([x, y]) => [x / width, y / height]));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={() => setStroke([])}
      style={[StyleSheet.absoluteFill, styles.pad]}
    >
      <Svg width="100%" height="100%">
        <Polyline
          points={stroke.join(' ')}
          stroke={action}
          strokeWidth={3}
          fill={action}
          fillOpacity={0.1}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    pointerEvents: 'box-only',
    ...webStyle({ cursor: 'crosshair', touchAction: 'none', userSelect: 'none' }),
  },
});
