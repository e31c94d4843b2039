import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Observable } from '@/api/observable';
import { useObserved } from '@/api/session';
import { AboveKeyboard } from '../keyboard';

/** In the order that they opened. */
const openSheets = new Observable<ReadonlyMap<string, ReactNode>>(new Map());

export const useTopSheetId = (): string | undefined => [...useObserved(openSheets).keys()].at(-1);

/** Draws its children in the `SheetLayer`. */
export function InSheetLayer({ children }: { children: ReactNode }): null {
  const id = useId();
  useLayoutEffect(() => {
    // Or typing would go on in a field that the sheet covers.
    Keyboard.dismiss();
    return () => openSheets.set(new Map([...openSheets.get()].filter(([other]) => other !== id)));
  }, [id]);
  useLayoutEffect(
    () => openSheets.set(new Map(openSheets.get()).set(id, children)),
    [id, children],
  );
  return null;
}

/**
 * Lays open sheets over its children, as plain views. A modal would cover the panic control, and on
 * iOS one that opens while another closes can leave a layer that blocks touches (react-native 50152).
 */
export function SheetLayer({ children }: { children: ReactNode }): ReactElement {
  const sheets = [...useObserved(openSheets)];
  return (
    <View style={{ flex: 1 }}>
      {/* Never flattened away, or each opening would move the navigator to a new native parent. */}
      <View collapsable={false} aria-hidden={sheets.length > 0} style={{ flex: 1 }}>
        {children}
      </View>
      {sheets.map(([id, sheet], index) => (
        <AboveKeyboard
          key={id}
          aria-hidden={index < sheets.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {sheet}
        </AboveKeyboard>
      ))}
    </View>
  );
}
