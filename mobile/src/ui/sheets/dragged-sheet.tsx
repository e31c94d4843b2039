import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SafeArea } from '../safe-area';
import { useColors } from '../theme';
import { useProvided } from '../use-provided';
import { Grabber, SHEET_HEADROOM, SHEET_RADIUS, type SheetFrameProps } from './panel';

// The library takes its parts as components. New ones on each render would lose their state.
const SheetContext = createContext<SheetFrameProps | undefined>(undefined);

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={useProvided(SheetContext).isHeld ? 0 : 'close'}
      onPress={() => Keyboard.dismiss()}
      style={[style, { backgroundColor: useColors().scrim }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const shape = { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS };
  return <View style={[style, shape, { backgroundColor: useColors().ground }]} />;
}

function Handle(): ReactElement {
  return (
    <SafeArea edges={['left', 'right']}>
      <Grabber />
      {useProvided(SheetContext).header}
    </SafeArea>
  );
}

function PinnedFooter(props: BottomSheetFooterProps): ReactElement {
  return (
    <BottomSheetFooter {...props}>
      <SafeArea edges={['left', 'right', 'bottom']} style={{ backgroundColor: useColors().ground }}>
        {useProvided(SheetContext).footer}
      </SafeArea>
    </BottomSheetFooter>
  );
}

/** A phone's sheet: as tall as what it holds, and closed by a drag down. */
export function DraggedSheet(sheet: SheetFrameProps): ReactElement {
  return (
    <SheetContext value={sheet}>
      <BottomSheet
        // Or VoiceOver takes the whole sheet for one control.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={useSafeAreaInsets().top + SHEET_HEADROOM}
        enablePanDownToClose={!sheet.isHeld}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        footerComponent={PinnedFooter}
        onClose={sheet.onClose}
      >
        <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
          <SafeArea edges={['left', 'right']}>{sheet.body}</SafeArea>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetContext>
  );
}
