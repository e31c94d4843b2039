import { showingsApi } from '@open-house/contract/showings/endpoints';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Button } from '@/ui/button';
import { PagedList } from '@/ui/paged-list';
import { Empty } from '@/ui/states';
import { TwoListsScreen } from '@/ui/two-lists-screen';
import { RequestCard } from './request-card';

const TITLE = 'Your showings';

function Showings({ when }: { when: 'coming' | 'past' }): ReactElement {
  return (
    <PagedList
      query={usePagedRead(showingsApi.mine, { when })}
      renderItem={(request) => <RequestCard request={request} />}
      empty={
        <Empty
          icon={KeyRound}
          title={`No ${when} showings`}
          hint="Those that you or your clients ask for appear here."
          action={
            when === 'coming' && (
              <Button label="Find homes" onPress={() => router.push('/search')} />
            )
          }
        />
      }
    />
  );
}

export function OwnShowingsScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <TwoListsScreen
        title={TITLE}
        lists={{ Coming: <Showings when="coming" />, Past: <Showings when="past" /> }}
      />
    </VerifiedOnly>
  );
}
