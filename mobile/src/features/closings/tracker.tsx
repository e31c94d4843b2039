import { isUnderWay, type Closing } from '@open-house/contract/closings/closing';
import { LISTING_STATUSES } from '@open-house/contract/listings/listing';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { FilesSection } from '@/features/closing-files/files-section';
import { PeopleSection } from '@/features/closing-links/people-section';
import { WaitingNotice } from '@/features/compliance/waiting-notice';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { BackupNotices, OffersRow } from '@/features/offers/closing-notices';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import type { Action } from '@/ui/use-action';
import { ClosingCard } from './closing-card';
import { DepositsSection } from './deposits-section';
import { InviteBuyerCard } from './invite-buyer-card';
import { MortgageSection } from './mortgage-section';
import { PaperworkSection } from './paperwork-section';
import { RiskNotice } from './risk-notice';
import { ClosingRows } from './closing-rows';
import { ShutBanksNotice } from './shut-banks-notice';
import { StepSheet, type ChosenStep } from './step-sheet';
import { StepsSection } from './steps-section';
import { useFinishClosing } from './use-finish-closing';
import { useToday } from './use-today';
import { YourStepsSection } from './your-steps-section';

interface TrackerProps {
  title: string;
  closing: Closing;
  onRefresh: Action;
}

function OnHoldNotice({
  closing: { listing, isListedHere, mayRun },
}: {
  closing: Closing;
}): ReactElement {
  const wayOut = mayRun ? ' Put it back under offer, or finish or end the closing below.' : '';
  return (
    <Notice
      tone="warning"
      title={
        isListedHere
          ? `The listing is marked ${LISTING_STATUSES[listing.status].toLowerCase()}`
          : 'Its agent has left Open House'
      }
      text={`Nobody is reminded of these dates for now.${wayOut}`}
    />
  );
}

export function Tracker({ closing, ...screen }: TrackerProps): ReactElement {
  const { listing, status, closingOn, yourRole } = closing;
  const finishClosing = useFinishClosing(closing);
  const canEdit = status === 'open' && closing.mayKeep;
  const canRun = canEdit && closing.mayRun;
  const [chosen, openStep] = useState<ChosenStep>();
  const isDue = closingOn <= useToday(listing);
  const hasBuyer = closing.buyers.length > 0;
  const inviteBuyer = canRun && isUnderWay(closing) && <InviteBuyerCard closing={closing} />;
  const finishButton = canRun && (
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
          {yourRole === 'agent' && status === 'fell_through' && (
            <BackupNotices listingId={listing.id} />
          )}
          {isUnderWay(closing) ? (
            <>
              <RiskNotice closing={closing} offersMove={canEdit} />
              {yourRole === 'buyer' && <WaitingNotice listingId={listing.id} />}
              <YourStepsSection closing={closing} openStep={openStep} />
              <ShutBanksNotice closingOn={closingOn} />
              {!hasBuyer && inviteBuyer}
              <PushPrompt reason="Get a reminder before each deadline." />
            </>
          ) : (
            status === 'open' && <OnHoldNotice closing={closing} />
          )}
          <StepsSection closing={closing} openStep={openStep} />
        </Pane>
        <Pane share={3}>
          {closing.isListedHere && yourRole !== 'team' && <PaperworkSection closing={closing} />}
          {(yourRole === 'agent' || yourRole === 'seller') && <OffersRow listingId={listing.id} />}
          <DepositsSection closing={closing} openStep={openStep} />
          <PeopleSection closing={closing} />
          {hasBuyer && inviteBuyer}
          <FilesSection closing={closing} />
          <MortgageSection closing={closing} canEdit={canEdit} />
          <ClosingRows closing={closing} canEdit={canEdit} />
          {!isDue && finishButton}
        </Pane>
      </Panes>
      {chosen && (
        <StepSheet closing={closing} chosen={chosen} onClose={() => openStep(undefined)} />
      )}
    </Screen>
  );
}
