import { Drawer } from '@base-ui/react/drawer';
import { useContext, useState, type KeyboardEvent, type ReactElement } from 'react';
import { SafeArea } from '../safe-area';
import { useColors, useIsWide } from '../theme';
import './browser-drawer.css';
import { AlwaysInReachContext, Panel, SHEET_HEADROOM, type SheetFrameProps } from './panel';

export function BrowserDrawer({ title, isHeld, onClose, ...parts }: SheetFrameProps): ReactElement {
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(true);
  // Read before a field inside takes the focus.
  const [opener] = useState(document.activeElement as HTMLElement | null);

  // react-native-web's fields keep their key presses from bubbling up to the drawer.
  function closeOnEscape({ key, nativeEvent, target, currentTarget }: KeyboardEvent): void {
    const isInThisSheet = currentTarget.contains(target as Node);
    if (key === 'Escape' && !nativeEvent.isComposing && isInThisSheet) setOpen(false);
  }

  return (
    <Drawer.Root
      open={isOpen}
      disablePointerDismissal={isHeld}
      onOpenChange={(open, change) =>
        isHeld && change.reason === 'swipe' ? change.cancel() : setOpen(open)
      }
      onOpenChangeComplete={(open) => open || onClose()}
    >
      <Drawer.Portal>
        <Drawer.Backdrop className="sheet-backdrop" style={{ background: useColors().scrim }} />
        <Drawer.Viewport
          className={isWide ? 'sheet-viewport centered' : 'sheet-viewport'}
          style={{ paddingTop: SHEET_HEADROOM, paddingBottom: isWide ? SHEET_HEADROOM : 0 }}
        >
          <Drawer.Popup
            aria-label={title}
            onKeyDownCapture={closeOnEscape}
            finalFocus={() => opener}
            data-base-ui-swipe-ignore={isWide ? '' : undefined}
            className="sheet"
          >
            {/* Inside this a mouse clicks and selects, and only a finger drags. */}
            <Drawer.Content style={{ display: 'contents' }}>
              <Panel {...parts}>
                {/* A finger that slides while it holds the panic button must not drag the sheet away. */}
                <div data-base-ui-swipe-ignore="">
                  <SafeArea edges={isWide ? [] : ['bottom']}>
                    {useContext(AlwaysInReachContext)}
                  </SafeArea>
                </div>
              </Panel>
            </Drawer.Content>
          </Drawer.Popup>
        </Drawer.Viewport>
      </Drawer.Portal>
    </Drawer.Root>
  );
}
