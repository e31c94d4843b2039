import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Column } from '../layout';
import { SafeArea } from '../safe-area';
import { useColors, useIsWide } from '../theme';
import { DraggedSheet } from './dragged-sheet';
import { Panel, SHEET_HEADROOM, type SheetFrameProps } from './panel';
import { InSheetLayer } from './sheet-layer';

const FADE_MS = 150;

function Dialog({ isHeld, onClose, ...parts }: SheetFrameProps): ReactElement {
  return (
    <SafeArea style={{ flex: 1, backgroundColor: useColors().scrim }}>
      <Column grow align="center" justify="center" style={{ padding: SHEET_HEADROOM }}>
        <Pressable
          aria-hidden
          onPress={isHeld ? () => Keyboard.dismiss() : onClose}
          style={StyleSheet.absoluteFill}
        />
        <Panel {...parts} />
      </Column>
    </SafeArea>
  );
}

export function SheetFrame(sheet: SheetFrameProps): ReactElement {
  const { title, onClose } = sheet;
  const Frame = useIsWide() ? Dialog : DraggedSheet;
  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const listening = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => listening.remove();
  }, []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <InSheetLayer>
      <NavigationContext value={useContext(NavigationContext)}>
        <Animated.View
          entering={FadeIn.duration(FADE_MS)}
          exiting={FadeOut.duration(FADE_MS)}
          onAccessibilityEscape={onClose}
          style={{ flex: 1 }}
        >
          <Frame {...sheet} />
        </Animated.View>
      </NavigationContext>
    </InSheetLayer>
  );
}
