import { closingsApi } from '@open-house/contract/closings/endpoints';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { isVerified } from '@/features/agents/agent-status';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { CopyCard } from '@/features/compliance/copy-card';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedItems } from '@/ui/paged-items';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { ClosingCard } from './closing-card';
import { JoinSheet } from './join-sheet';

const EMPTY_HINTS = {
  agent: {
    closings:
      "Open a listing and tap Closing to record an accepted offer. Your clients' purchases show here too.",
    documents: 'Disclosures delivered to your clients show here.',
  },
  consumer: {
    closings: 'Once your offer is accepted, an agent sends you an invitation.',
    documents: 'Disclosures for homes that you visit or buy show here.',
  },
};

function ClosingsAndDocuments({
  title,
  isAgent,
}: {
  title: string;
  isAgent: boolean;
}): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const closings = usePagedRead(closingsApi.mine, {}, { keepOffline: true });
  const copies = usePagedRead(complianceApi.myCopies, {});
  const [isTypingCode, setTypingCode] = useState(false);
  const canStartPurchase = isVerified(useUser());
  const hints = EMPTY_HINTS[isAgent ? 'agent' : 'consumer'];

  function stopJoining(): void {
    setTypingCode(false);
    router.setParams({ code: undefined });
  }

  return (
    <Screen
      title={title}
      wide
      onRefresh={() => Promise.all([closings.refetch(), copies.refetch()])}
    >
      {isAgent && code && (
        <Notice text="That invitation is for the buyer. Pass it on, and their closing shows here once they join." />
      )}
      <Panes>
        <Pane>
          <PagedItems
            query={closings}
            first={4}
            renderItem={(closing) => (
              <ClosingCard
                closing={closing}
                onPress={() => router.push(`/closings/${closing.id}`)}
              />
            )}
            empty={
              <Card flush>
                <Empty icon={KeyRound} title="No closing yet" hint={hints.closings} />
              </Card>
            }
          />
          {canStartPurchase && (
            <Button
              kind="secondary"
              compact
              label="Track a purchase listed elsewhere"
              onPress={() => router.push('/closings/new')}
            />
          )}
          {!isAgent && (
            <Button
              kind="secondary"
              label="Enter invitation code"
              onPress={() => setTypingCode(true)}
            />
          )}
        </Pane>
        <Pane>
          <Section title={isAgent ? "Clients' documents" : 'Documents'}>
            <PagedItems
              query={copies}
              first={6}
              renderItem={(copy) => <CopyCard copy={copy} namesHome />}
              empty={<Notice icon={FileText} text={hints.documents} />}
            />
          </Section>
        </Pane>
      </Panes>
      {!isAgent && (isTypingCode || code) && <JoinSheet code={code} onClose={stopJoining} />}
    </Screen>
  );
}

export function ClosingsScreen({ title }: { title: string }): ReactElement {
  const isAgent = useUser().role === 'agent';
  const screen = <ClosingsAndDocuments title={title} isAgent={isAgent} />;
  return isAgent ? (
    <VerifiedOnly title={title} orAssistant>
      {screen}
    </VerifiedOnly>
  ) : (
    screen
  );
}
