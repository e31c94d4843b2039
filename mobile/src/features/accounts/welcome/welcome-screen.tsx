import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { withNext } from '@/shell/landing';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors, useIsWide } from '@/ui/theme';
import { useNext } from '../use-next';
import { StreetPicture } from './street-picture';

export function WelcomeScreen(): ReactElement {
  const next = useNext();
  const { ground } = useColors();
  const styles = useIsWide() ? desk : phone;
  return (
    <ScrollView role="main" style={{ backgroundColor: ground }} contentContainerStyle={styles.page}>
      <View aria-hidden style={styles.picture}>
        <StreetPicture />
      </View>
      <Row gap={2} style={brand}>
        <Icon of={DoorOpen} size={26} color="action" />
        <Text size="title" color="action">
          Open House
        </Text>
      </Row>
      <Column gap={6} style={styles.words}>
        <Column gap={2}>
          <Text size="display" heading={1}>
            Come on in.
          </Text>
          <Text color="muted">
            Tour homes without giving your name. Keep sellers and agents in step, from the first
            visit to the closing.
          </Text>
        </Column>
        <Column gap={2}>
          <Button label="Create account" onPress={() => router.push(withNext('/sign-up', next))} />
          <Button
            kind="secondary"
            label="Sign in"
            onPress={() => router.push(withNext('/sign-in', next))}
          />
          <Text size="small" color="muted" center style={{ marginTop: space(1) }}>
            Free for buyers and sellers
          </Text>
        </Column>
      </Column>
    </ScrollView>
  );
}

const brand = { position: 'absolute', top: space(5), left: space(6) } as const;

const phone = StyleSheet.create({
  page: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: space(58) },
  words: { padding: space(6), paddingTop: space(3), paddingBottom: space(5) },
});

const desk = StyleSheet.create({
  page: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(14),
    padding: space(10),
  },
  picture: {
    flexGrow: 1,
    flexBasis: space(85),
    maxWidth: space(160),
    aspectRatio: 12 / 11,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    overflow: 'hidden',
  },
  words: { width: space(85) },
});
