import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useObserved } from '@/api/session';
import { Column } from '@/ui/layout';
import { contentWidth, GUTTER } from '@/ui/screen';
import { useTopSheetId } from '@/ui/sheets/sheet-layer';
import { space, useColors } from '@/ui/theme';
import { AlertPanel } from './alert-panel';
import { HoldButton } from './hold-button';
import { useSafety, useWatch } from './use-safety';
import { WatchStatus } from './watch-status';

/**
 * It stands under the navigator, the kiosk, the crash screen and each sheet. So it opens no route
 * and no sheet: what follows firing unfolds in place.
 */
export function PanicControl(): ReactElement | null {
  const { panic } = useSafety();
  const firing = useObserved(panic.firing);
  // A sheet opened during an alert starts with the panel folded, or it would have no room.
  const sheetId = useTopSheetId();
  const [earlier, setEarlier] = useState({ sheetId, firing });
  if (earlier.sheetId !== sheetId) setEarlier({ sheetId, firing: sheetId ? firing : null });
  const isPanelOpen = firing !== null && firing.isPanelOpen && firing !== earlier.firing;
  const watch = useWatch();
  const { ground, line, surface, danger } = useColors();
  if (!watch) return null;
  const { plan, isHosting, timer, sending } = watch;
  if (!isHosting && !timer && !plan.alert && !sending && !firing?.isPanelOpen) return null;
  const look = isPanelOpen
    ? { backgroundColor: surface, borderTopWidth: space(1), borderColor: danger }
    : { backgroundColor: ground, borderTopWidth: 1, borderColor: line };

  function fire(): void {
    Keyboard.dismiss();
    void panic.fire(plan);
  }

  return (
    <View role="region" aria-label="Your safety" style={look}>
      <Column
        gap={2}
        style={[contentWidth(), { paddingHorizontal: GUTTER, paddingVertical: space(2) }]}
      >
        {isPanelOpen ? (
          <AlertPanel key={firing.alert.id} firing={firing} watch={watch} />
        ) : (
          <WatchStatus {...watch} />
        )}
        {/* It stays put on firing, so that the lifting finger cannot land on "Call 911". */}
        <HoldButton onFire={fire} />
      </Column>
    </View>
  );
}
