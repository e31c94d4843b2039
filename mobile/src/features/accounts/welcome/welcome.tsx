import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { SafeArea } from '@/ui/safe-area';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import type { Action } from '@/ui/use-action';
import { Street, StreetFrame } from './street-frame';

export type WayIn = '/sign-up' | '/search' | '/sign-in';

const PITCH =
  'Tour homes without giving your name. Keep sellers and agents in step, from the first visit to the closing.';

interface WelcomeProps {
  invitedTo?: string;
  /** Gives a button's props. In a browser, `href` makes it a link that needs no script. */
  wayTo: (route: WayIn) => { onPress: Action; role?: 'link'; href?: string };
}

/** It needs no session and no router, so that the build can draw it too. */
export function Welcome({ invitedTo, wayTo }: WelcomeProps): ReactElement {
  const isWide = useIsWide();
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
                {invitedTo
                  ? `You're invited to ${invitedTo}. Create an account or sign in to accept.`
                  : PITCH}
              </Text>
            </Column>
            <Column gap={2}>
              <Button label="Create account" {...wayTo('/sign-up')} />
              <Row wrap gap={2}>
                <Button grow kind="secondary" label="Browse homes" {...wayTo('/search')} />
                <Button grow kind="secondary" label="Sign in" {...wayTo('/sign-in')} />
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
