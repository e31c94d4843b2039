import { countOf } from '@open-house/contract/core/words';
import {
  CLAIMED_BY_ANOTHER,
  listingFeedApi,
  NO_FEED_EMAIL,
  type FeedClaim,
} from '@open-house/contract/listing-feed/endpoints';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Rss from 'lucide-react-native/icons/rss';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { CodeFields } from '@/features/accounts/codes/code-fields';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { useOpenLegalPage } from '@/features/legal/legal-pages';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

const TITLE = 'Claim your listings';

function Waiting({ homes, memberId }: FeedClaim): ReactElement {
  return (
    <Empty
      icon={Rss}
      title={`${countOf(homes, 'home')} under ${memberId}`}
      hint="Claim your member ID to host open houses and take requests here. New listings then come to you by themselves."
    />
  );
}

function ClaimByCode({ claim, email }: { claim: FeedClaim; email: string }): ReactElement {
  const sendCode = useWrite(listingFeedApi.sendClaimCode);
  const claimHomes = useWrite(listingFeedApi.claim);
  const [notice, setNotice] = useState<string>();
  const form = useForm({
    schema: listingFeedApi.claim.input,
    onSubmit: (input) => claimHomes(input),
  });
  const send = async (): Promise<void> => setNotice((await sendCode({})).notice);
  return notice === undefined ? (
    <Screen title={TITLE} footer={<Button label="Email me a code" onPress={send} />}>
      <Waiting {...claim} />
      <Notice
        text={`The code goes to ${email}, the address that the listing service has for you.`}
      />
    </Screen>
  ) : (
    <Screen title={TITLE} footer={<Submit form={form} label="Claim" />}>
      <CodeFields form={form} sent={{ shownTo: email, notice, resend: send }} />
    </Screen>
  );
}

function Claim({ claim }: { claim: FeedClaim }): ReactElement {
  const open = useOpenLegalPage();
  const { hasFeed, claimedBy, emailHint, homes } = claim;
  if (!hasFeed)
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Import a file" onPress={() => router.push('/import-listings')} />}
      >
        <Empty
          icon={Rss}
          tone="neutral"
          title="No listing service is connected"
          hint="You can import your listings from a file instead."
        />
      </Screen>
    );
  if (claimedBy === 'you')
    return (
      <Screen
        title={TITLE}
        footer={
          <Button label="See your listings" onPress={() => router.dismissTo('/agent/listings')} />
        }
      >
        <Empty
          icon={CircleCheck}
          title={`${countOf(homes, 'home')} claimed`}
          hint="They follow the listing service, and your new listings arrive by themselves. What you edit here is kept."
        />
      </Screen>
    );
  if (!claimedBy && emailHint) return <ClaimByCode claim={claim} email={emailHint} />;
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Contact support" onPress={() => open('support')} />}
    >
      <Waiting {...claim} />
      <Notice tone="warning" text={(claimedBy ? CLAIMED_BY_ANOTHER : NO_FEED_EMAIL).message} />
    </Screen>
  );
}

function LoadedClaim(): ReactElement {
  const query = useRead(listingFeedApi.myClaim, {});
  return (
    <LoadedScreen title={TITLE} query={query}>
      {(claim) => <Claim claim={claim} />}
    </LoadedScreen>
  );
}

export function ClaimScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <LoadedClaim />
    </VerifiedOnly>
  );
}
