import type { Output } from '@open-house/contract/core/endpoint';
import { countOf } from '@open-house/contract/core/words';
import { householdsApi } from '@open-house/contract/households/endpoints';
import { MAX_HOUSEHOLD_MEMBERS } from '@open-house/contract/households/household';
import { router } from 'expo-router';
import Columns from 'lucide-react-native/icons/columns-2';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { InvitationRow } from '@/features/invitations/invitation-row';
import { InvitationSheet } from '@/features/invitations/invitation-sheet';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { WhatIsShared } from './what-is-shared';

const TITLE = 'Household';

const LEAVING = {
  title: 'Leave this household?',
  message:
    "You keep your own favorites, votes, notes and searches, and your agent. You stop seeing each other's, and the others are told.",
  action: 'Leave',
};

type Household = Output<typeof householdsApi.mine>;

function Members({ members }: Pick<Household, 'members'>): ReactElement {
  const user = useUser();
  return (
    <RowGroup>
      {members.map(({ id, displayName }) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail={id === user.id ? 'You' : null}
        />
      ))}
    </RowGroup>
  );
}

function MemberTools(): ReactElement {
  const confirm = useConfirm();
  const leave = useWrite(householdsApi.leave);
  return (
    <RowGroup>
      <RouteRow icon={Columns} title="Compare your votes" route="/compare" />
      <ListRow
        icon={LogOut}
        title="Leave the household"
        onPress={async () => (await confirm(LEAVING)) && leave({})}
      />
    </RowGroup>
  );
}

function HouseholdPage({ members, openInvitations }: Household): ReactElement {
  const invite = useWrite(householdsApi.invite);
  const cancelInvites = useWrite(householdsApi.cancelInvites);
  const [invitation, setInvitation] = useState<Output<typeof householdsApi.invite>>();
  const isAlone = members.length === 1;
  return (
    <Screen
      title={TITLE}
      footer={
        members.length < MAX_HOUSEHOLD_MEMBERS && (
          <Row wrap gap={2}>
            {isAlone && (
              <Button
                grow
                kind="secondary"
                label="I have a code"
                onPress={() => router.push('/join-household')}
              />
            )}
            <Button grow label="Invite someone" onPress={() => invite({}).then(setInvitation)} />
          </Row>
        )
      }
    >
      {isAlone ? (
        <Empty
          icon={Users}
          title="Buying with someone?"
          hint={`Up to ${MAX_HOUSEHOLD_MEMBERS} of you can keep one shortlist, and see where you agree.`}
        />
      ) : (
        <Members members={members} />
      )}
      {openInvitations > 0 && (
        <RowGroup>
          <InvitationRow
            title={countOf(openInvitations, 'unused invitation')}
            onCancel={() => cancelInvites({})}
          />
        </RowGroup>
      )}
      <WhatIsShared />
      {!isAlone && <MemberTools />}
      {invitation && (
        <InvitationSheet
          title="Invite someone"
          invitation={invitation}
          message="Let's look for a home together on Open House."
          hint="If you have different agents, whoever joins chooses one for all of you."
          onClose={() => setInvitation(undefined)}
        />
      )}
    </Screen>
  );
}

export function HouseholdScreen(): ReactElement {
  return (
    <LoadedScreen title={TITLE} query={useRead(householdsApi.mine, {}, { keepOffline: true })}>
      {(household) => <HouseholdPage {...household} />}
    </LoadedScreen>
  );
}
