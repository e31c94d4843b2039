import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, OnTintContext } from './button';
import { Footer, FooterRowContext } from './footer';
import { Column, Row } from './layout';
import { Notice } from './notice';
import { SheetFrame } from './sheets/sheet-frame';
import { BAR_TEXT_GROWTH, InBarContext, Text } from './text';
import { space } from './theme';
import { ShowProblemContext, toastProblem, type ShowProblem } from './use-action';
import { useIsMounted } from './use-is-mounted';

/** A form tells its sheet when it holds typed text, which a stray tap or drag must not discard. */
export const HoldSheetContext = createContext<(isHeld: boolean) => void>(() => {});

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

function OpenSheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const [isHeld, setHeld] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const isOpen = useIsMounted();
  const showProblem: ShowProblem = (message) =>
    (isOpen.current ? setProblem : toastProblem)(message);

  const inSheet = (part: ReactElement): ReactElement => (
    <ShowProblemContext value={showProblem}>
      <HoldSheetContext value={setHeld}>
        <InBarContext value={false}>
          <OnTintContext value={false}>{part}</OnTintContext>
        </InBarContext>
      </HoldSheetContext>
    </ShowProblemContext>
  );

  return (
    <SheetFrame
      title={title}
      isHeld={isHeld}
      onClose={onClose}
      header={
        <Row style={styles.header}>
          <Text
            size="title"
            heading={2}
            grow
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </Row>
      }
      body={inSheet(
        <Column gap={4} style={styles.part}>
          <FooterRowContext value={false}>{children}</FooterRowContext>
        </Column>,
      )}
      footer={
        Boolean(footer || problem) &&
        inSheet(
          <Footer style={styles.part}>
            {problem && <Notice tone="danger" text={problem} />}
            {footer}
          </Footer>,
        )
      }
    />
  );
}

/**
 * Open for as long as it is rendered. It steps aside while another screen, such as a safety alert,
 * covers its own. A phone draws it at the root, so pass its children what they need as props.
 */
export function Sheet(props: SheetProps): ReactNode {
  return useIsFocused() && <OpenSheet {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingLeft: space(4), paddingRight: space(2), paddingTop: space(3) },
  title: { paddingVertical: space(1) },
  part: { padding: space(4), paddingTop: space(2) },
});
