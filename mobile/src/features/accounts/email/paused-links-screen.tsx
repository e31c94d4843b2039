import { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { PausedLink } from '@open-house/contract/accounts/paused-link';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { startFor } from '@/shell/landing';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNext } from '../use-next';

function PausedLinkCard({ id: pausedLinkId, title, detail }: PausedLink): ReactElement {
  const answer = useWrite(accountsApi.answerPausedLink);
  return (
    <Card role="group" aria-label={title}>
      <Column gap={1}>
        <Text bold>{title}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Column>
      <Row wrap gap={2}>
        <Button
          grow
          compact
          kind="secondary"
          label="Remove"
          onPress={() => answer({ pausedLinkId, keep: false })}
        />
        <Button
          grow
          compact
          kind="secondary"
          label="Turn back on"
          onPress={() => answer({ pausedLinkId, keep: true })}
        />
      </Row>
    </Card>
  );
}

export function PausedLinksScreen(): ReactElement {
  const user = useUser();
  const next = useNext();
  const query = useRead(accountsApi.pausedLinks, {});
  const moveOn = (): void =>
    router.canGoBack() ? router.back() : router.replace(startFor(user, next));
  return (
    <Screen
      title="Are these yours?"
      footer={
        user.hasPausedLinks ? (
          <Button kind="quiet" label="Decide later" onPress={moveOn} />
        ) : (
          <Button label="Continue" onPress={moveOn} />
        )
      }
    >
      <Loaded query={query}>
        {({ links }) =>
          links.length === 0 ? (
            <Empty
              icon={ShieldCheck}
              title="Nothing is paused"
              hint="Your account is linked only to what you chose."
            />
          ) : (
            <>
              <Text color="muted">
                Your email had never been confirmed, so someone else could have set up this account.
                These are off until you turn them back on. Remove any that you don't know.
              </Text>
              {links.map((link) => (
                <PausedLinkCard key={link.id} {...link} />
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
