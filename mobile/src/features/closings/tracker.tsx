import { isUnderWay, type Closing } from '@open-house/contract/closings/closing';
import { LISTING_STATUSES } from '@open-house/contract/listings/listing';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { WaitingNotice } from '@/features/compliance/waiting-notice';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import type { Action } from '@/ui/use-action';
import { ClosingCard } from './closing-card';
import { InviteBuyerCard } from './invite-buyer-card';
import { MortgageSection } from './mortgage-section';
import { PaperworkSection } from './paperwork-section';
import { RiskNotice } from './risk-notice';
import { ClosingRows } from './closing-rows';
import { ShutBanksNotice } from './shut-banks-notice';
import { StepsSection } from './steps-section';
import { useFinishClosing } from './use-finish-closing';
import { useToday } from './use-today';

interface TrackerProps {
  title: string;
  closing: Closing;
  onRefresh: Action;
}

function OnHoldNotice({ closing: { listing, yourRole } }: { closing: Closing }): ReactElement {
  const wayOut = yourRole === 'agent' ? ' Finish the closing or end the sale, below.' : '';
  return (
    <Notice
      tone="warning"
      title={`The listing is marked ${LISTING_STATUSES[listing.status].toLowerCase()}`}
      text={`Nobody is reminded of these dates while it is off the market.${wayOut}`}
    />
  );
}

export function Tracker({ closing, ...screen }: TrackerProps): ReactElement {
  const { listing, status, closingOn, yourRole } = closing;
  const finishClosing = useFinishClosing(closing);
  const canEdit = status === 'open' && (yourRole === 'agent' || yourRole === 'team');
  const runsSale = canEdit && yourRole === 'agent';
  const isDue = closingOn <= useToday(listing);
  const finishButton = runsSale && (
    <Button
      kind={isDue ? 'primary' : 'secondary'}
      icon={KeyRound}
      label="Finish the closing"
      onPress={finishClosing}
    />
  );
  return (
    <Screen {...screen} wide footer={isDue && finishButton}>
      <Panes>
        <Pane share={4}>
          <ClosingCard closing={closing} />
          {isUnderWay(closing) ? (
            <>
              <RiskNotice closing={closing} offersMove={canEdit} />
              <ShutBanksNotice closingOn={closingOn} />
              {runsSale && <InviteBuyerCard closing={closing} />}
              {yourRole === 'buyer' && <WaitingNotice listingId={listing.id} />}
              <PushPrompt reason="Get a reminder before each deadline." />
            </>
          ) : (
            status === 'open' && <OnHoldNotice closing={closing} />
          )}
          <StepsSection closing={closing} canEdit={canEdit} />
        </Pane>
        <Pane share={3}>
          {yourRole !== 'team' && <PaperworkSection closing={closing} />}
          <MortgageSection closing={closing} canEdit={canEdit} />
          <ClosingRows closing={closing} canEdit={canEdit} />
          {!isDue && finishButton}
        </Pane>
      </Panes>
    </Screen>
  );
}
