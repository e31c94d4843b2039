import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Footer } from './footer';
import { Column, Row } from './layout';
import { Text } from './text';
import { space, useColors, useIsWide } from './theme';

/** What must stay in reach on every screen. A sheet covers the app, so it draws this again. */
export const AlwaysInReachContext = createContext<ReactNode>(null);

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { ground, scrim } = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const alwaysInReach = useContext(AlwaysInReachContext);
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
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.panel, isWide && styles.floating, { backgroundColor: ground }]}>
            <Row style={styles.header}>
              <Text size="title" heading={2} grow>
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <Footer style={styles.footer}>{footer}</Footer> : null}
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
  floating: { maxWidth: 520, alignSelf: 'center', borderRadius: space(6), marginBottom: space(6) },
  header: { paddingLeft: space(4), paddingRight: space(2), paddingTop: space(3) },
  content: { gap: space(4), padding: space(4), paddingTop: space(2) },
  footer: { padding: space(4), paddingTop: space(2) },
});
