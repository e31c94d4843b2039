import { useNavigation, type NativeStackNavigationOptions } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { SafeArea } from './safe-area';
import { InBarContext, Text } from './text';
import { HEADING_FONT, IsDarkContext, space, typeSizes, useColors, useIsDark } from './theme';
import { useScreenRouter } from './use-screen-router';

/** What a tab's large title needs beside three buttons. */
const LARGE_TITLE_WIDTH = 350;

export interface HeaderProps {
  title: string;
  /** Takes the title's place, for all but screen readers. */
  heading?: ReactElement;
  /** Buttons at the end of the header. A phone draws them outside the screen, so give them props. */
  actions?: ReactNode;
}

interface DrawnHeaderProps extends HeaderProps {
  tab: { accessory: ReactNode } | null;
  style: ViewStyle;
}

function BackButton(): ReactElement {
  return <IconButton label="Back" icon={ArrowLeft} onPress={useScreenRouter().goBack} />;
}

function NativeHeader({ title, actions }: HeaderProps): null {
  const navigation = useNavigation();
  const isDark = useIsDark();
  const { ground, text } = useColors();
  const isUnderBanner = useSafeAreaInsets().top === 0;

  useLayoutEffect(() => {
    const inBar = (buttons: ReactNode): ReactElement => (
      <IsDarkContext value={isDark}>
        <InBarContext value>
          <Row gap={1}>{buttons}</Row>
        </InBarContext>
      </IsDarkContext>
    );
    navigation.setOptions({
      title,
      headerShown: true,
      headerShadowVisible: false,
      headerStyle: { backgroundColor: ground },
      headerTintColor: text,
      headerTitleStyle: { fontFamily: HEADING_FONT, fontSize: typeSizes.title.fontSize },
      headerBackButtonDisplayMode: 'minimal',
      // A screen that a link opened has nothing under it, and still needs a way out.
      headerLeft: ({ canGoBack }) => (canGoBack ? null : inBar(<BackButton />)),
      headerRight: () => (actions ? inBar(actions) : null),
      unstable_nativeProps: {
        headerConfig: {
          experimental_userInterfaceStyle: isDark ? 'dark' : 'light',
          // Android's header makes room for the status bar wherever it stands.
          disableTopInsetApplication: isUnderBanner,
        },
      },
    } satisfies NativeStackNavigationOptions);
    return () => navigation.setOptions({ headerShown: false, headerRight: undefined });
  }, [navigation, title, actions, isDark, ground, text, isUnderBanner]);
  return null;
}

function DrawnHeader({ title, heading, actions, tab, style }: DrawnHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isCramped = width / fontScale < LARGE_TITLE_WIDTH;
  return (
    <SafeArea edges={['top', 'left', 'right']}>
      <Row gap={1} style={[styles.header, tab && styles.tabHeader, style]}>
        <InBarContext value>
          {!tab && <BackButton />}
          <Text
            size={tab && !isCramped ? 'display' : 'title'}
            heading={1}
            grow
            numberOfLines={2}
            style={heading ? styles.onlySpoken : { minWidth: 0 }}
          >
            {title}
          </Text>
          {heading && <View style={{ flex: 1 }}>{heading}</View>}
          {actions}
          {tab?.accessory}
        </InBarContext>
      </Row>
    </SafeArea>
  );
}

/** A pushed screen has the phone's own header. A tab, a browser and a `heading` get a drawn one. */
export function ScreenHeader(props: DrawnHeaderProps): ReactElement {
  const isDrawn = Platform.OS === 'web' || props.tab || props.heading;
  return isDrawn ? <DrawnHeader {...props} /> : <NativeHeader {...props} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: space(14),
    paddingVertical: space(1),
    paddingLeft: space(1),
    paddingRight: space(2),
  },
  tabHeader: { minHeight: space(17), paddingLeft: space(4), paddingTop: space(2) },
  onlySpoken: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
