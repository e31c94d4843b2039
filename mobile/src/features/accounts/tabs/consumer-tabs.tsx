import { describeAnswers, QUESTIONS } from '@open-house/contract/buyers/buyer-profile';
import { listOf } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { AgreementRow } from '@/features/buyer-agreements/agreement-row';
import { useHousemateNames } from '@/features/households/use-housemates';
import { YourAgents } from '@/features/listing-people/your-agents';
import { withNext } from '@/shell/landing';
import { ListRow, RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { AccountTab } from './account-parts';

const closingsRow = <RouteRow route="/closings" icon={KeyRound} title="Closings and documents" />;

export function BuyerAccountScreen(): ReactElement {
  const profile = useUser().buyerProfile;
  const housemates = listOf(useHousemateNames());
  const answered = describeAnswers(profile ?? {}).length;
  return (
    <AccountTab title="Account">
      <RowGroup>
        <RouteRow
          route="/buyer-profile"
          icon={ClipboardList}
          title="Buyer profile"
          detail={`${answered} of ${QUESTIONS.length} questions answered`}
        />
        {profile && (
          <RouteRow
            route="/anonymous-code"
            icon={VenetianMask}
            title="Anonymous code"
            detail="What hosts see in place of your name"
          />
        )}
      </RowGroup>
      <RowGroup>
        <RouteRow
          route="/link-agent"
          icon={Briefcase}
          title="Your agent"
          detail={profile?.agent?.name ?? 'No agent'}
        />
        <AgreementRow />
        <RouteRow
          route="/household"
          icon={Users}
          title="Household"
          detail={housemates ? `With ${housemates}` : 'Shop together with someone'}
        />
      </RowGroup>
      <RowGroup>
        {closingsRow}
        <ListRow
          icon={ArrowLeftRight}
          title="Switch to selling"
          onPress={() => router.replace('/seller')}
        />
      </RowGroup>
    </AccountTab>
  );
}

export function SellerAccountScreen(): ReactElement {
  const { buyerProfile } = useUser();

  function switchToBuying(): void {
    if (buyerProfile) router.replace('/buyer');
    else router.push(withNext('/buyer-profile', '/buyer'));
  }

  return (
    <AccountTab title="Account">
      <YourAgents />
      <RowGroup>
        <RouteRow
          route="/seller-invite"
          icon={Ticket}
          title="Link a home"
          detail="With your agent's invitation code"
        />
        {closingsRow}
        <ListRow
          icon={ArrowLeftRight}
          title="Switch to buying"
          detail="Search and tour with this same account"
          onPress={switchToBuying}
        />
      </RowGroup>
    </AccountTab>
  );
}
