import { closingsApi } from '@open-house/contract/closings/endpoints';
import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { CopyCard } from '@/features/compliance/copy-card';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedItems } from '@/ui/paged-items';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { ClosingCard } from './closing-card';
import { JoinSheet } from './join-sheet';

const TITLE = 'Closings';

const EMPTY_HINTS = {
  agent: {
    closings:
      "Record an accepted offer from a listing's closing tracker. Your clients' purchases show here too.",
    documents: 'Disclosures delivered to your clients show here.',
  },
  consumer: {
    closings: 'Once your offer is accepted, the listing agent sends you an invitation.',
    documents: 'Disclosures for homes that you visit or buy show here.',
  },
};

function ClosingsAndDocuments({ isAgent }: { isAgent: boolean }): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const closings = usePagedRead(closingsApi.mine, {}, { keepOffline: true });
  const copies = usePagedRead(complianceApi.myCopies, {});
  const [isTypingCode, setTypingCode] = useState(false);
  const hints = EMPTY_HINTS[isAgent ? 'agent' : 'consumer'];

  function stopJoining(): void {
    setTypingCode(false);
    router.setParams({ code: undefined });
  }

  return (
    <Screen
      title={TITLE}
      onRefresh={() => Promise.all([closings.refetch(), copies.refetch()])}
      footer={
        !isAgent && (
          <Button
            kind="secondary"
            label="Enter invitation code"
            onPress={() => setTypingCode(true)}
          />
        )
      }
    >
      {isAgent && code && (
        <Notice text="That invitation is for the buyer. Pass it on, and their closing shows here once they join." />
      )}
      <PagedItems
        query={closings}
        renderItem={(closing) => (
          <ClosingCard closing={closing} onPress={() => router.push(`/closings/${closing.id}`)} />
        )}
        empty={<Empty icon={KeyRound} title="No closing yet" hint={hints.closings} />}
      />
      <Section title={isAgent ? "Clients' documents" : 'Documents'}>
        <PagedItems
          query={copies}
          renderItem={(copy) => <CopyCard copy={copy} />}
          empty={<Notice icon={FileText} text={hints.documents} />}
        />
      </Section>
      {!isAgent && (isTypingCode || code) && <JoinSheet code={code} onClose={stopJoining} />}
    </Screen>
  );
}

export function ClosingsScreen(): ReactElement {
  const isAgent = useUser().role === 'agent';
  const screen = <ClosingsAndDocuments isAgent={isAgent} />;
  return isAgent ? <VerifiedOnly title={TITLE}>{screen}</VerifiedOnly> : screen;
}
