import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { withNext } from '@/shell/landing';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { SafeArea } from '@/ui/safe-area';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import { useSendsCodes } from '../codes/use-sends-codes';
import { useNext } from '../use-next';
import { Street, StreetFrame } from './street-frame';

export function WelcomeScreen(): ReactElement {
  const next = useNext();
  const isWide = useIsWide();
  // Asked early, so that the next screen opens with its phone button already in place.
  useSendsCodes('sms');
  return (
    <StreetFrame>
      <SafeArea style={{ flexGrow: 1, flexShrink: 1 }}>
        <ScrollView role="main" contentContainerStyle={{ flexGrow: 1 }}>
          {!isWide && <Street style={styles.picture} />}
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
              <Button
                label="Create account"
                onPress={() => router.push(withNext('/sign-up', next))}
              />
              <Row wrap gap={2}>
                <Button
                  grow
                  kind="secondary"
                  label="Browse homes"
                  onPress={() =>
                    next && router.canGoBack() ? router.back() : router.push('/search')
                  }
                />
                <Button
                  grow
                  kind="secondary"
                  label="Sign in"
                  onPress={() => router.push(withNext('/sign-in', next))}
                />
              </Row>
              <Text size="small" color="muted" center style={{ marginTop: space(1) }}>
                Free for buyers and sellers
              </Text>
            </Column>
          </Column>
        </ScrollView>
      </SafeArea>
    </StreetFrame>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: space(58) },
  words: { padding: space(6), paddingTop: space(3), paddingBottom: space(5) },
});
