import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Footer, FooterRowContext } from './footer';
import { Column, Row } from './layout';
import { Notice } from './notice';
import { BAR_TEXT_GROWTH, InBarContext, Text } from './text';
import { space, useColors, useIsWide } from './theme';
import { ShowProblemContext, toastProblem, type ShowProblem } from './use-action';
import { useIsMounted } from './use-is-mounted';

/** What must stay in reach on every screen. A sheet covers the app, so it draws this again. */
export const AlwaysInReachContext = createContext<ReactNode>(null);

/** A form tells its sheet when it holds typed text, which a stray tap outside must not discard. */
export const HoldSheetContext = createContext<(isHeld: boolean) => void>(() => {});

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A toast would be hidden behind the sheet, so a press that fails says so in here. */
function Contents({ footer, children }: Pick<SheetProps, 'footer' | 'children'>): ReactElement {
  const [problem, setProblem] = useState<string | null>(null);
  const isOpen = useIsMounted();
  const showProblem: ShowProblem = (message) =>
    (isOpen.current ? setProblem : toastProblem)(message);
  return (
    <ShowProblemContext value={showProblem}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <FooterRowContext value={false}>{children}</FooterRowContext>
      </ScrollView>
      {footer || problem ? (
        <Footer style={styles.footer}>
          {problem && <Notice tone="danger" text={problem} />}
          {footer}
        </Footer>
      ) : null}
    </ShowProblemContext>
  );
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, ...contents }: SheetProps): ReactElement {
  const { ground, line, scrim } = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const alwaysInReach = useContext(AlwaysInReachContext);
  const [isHeld, setHeld] = useState(false);
  const paint = { backgroundColor: ground, borderColor: line };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: scrim }}>
        <Column
          grow
          justify={isWide ? 'center' : 'flex-end'}
          style={{ paddingTop: insets.top + space(6) }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={isHeld ? () => Keyboard.dismiss() : onClose}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.panel, isWide && styles.floating, paint]}>
            <Row style={styles.header}>
              <Text size="title" heading={2} grow maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            <HoldSheetContext value={setHeld}>
              <InBarContext value={false}>
                <Contents {...contents} />
              </InBarContext>
            </HoldSheetContext>
          </View>
        </Column>
        <View style={{ backgroundColor: ground, paddingBottom: insets.bottom }}>
          {alwaysInReach}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: space(6),
    borderTopRightRadius: space(6),
  },
  floating: {
    maxWidth: 520,
    borderWidth: 1,
    padding: space(2),
    alignSelf: 'center',
    borderRadius: space(6),
    marginBottom: space(6),
  },
  header: { paddingLeft: space(4), paddingRight: space(2), paddingTop: space(3) },
  content: { gap: space(4), padding: space(4), paddingTop: space(2) },
  footer: { padding: space(4), paddingTop: space(2) },
});
