import { WIRE_WARNING } from '@open-house/contract/closings/step';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { StepLink, type StepsProps } from './step-link';

export function DepositsSection(props: StepsProps): ReactElement | null {
  const { closing, openStep } = props;
  const deposits = closing.milestones.filter(({ kind }) => kind === 'deposit');
  const canAdd = closing.status === 'open' && closing.mayKeep;
  if (deposits.length === 0 && !canAdd) return null;
  return (
    <Section
      title="Deposits"
      action={
        canAdd && (
          <Button
            kind="quiet"
            compact
            icon={Plus}
            label="Add a deposit"
            onPress={() => openStep('deposit')}
          />
        )
      }
    >
      {deposits.length === 0 ? (
        <Text color="muted">Add each one, and both sides see when it is due and received.</Text>
      ) : (
        <RowGroup>
          {deposits.map((deposit) => (
            <StepLink key={deposit.id} {...props} step={deposit} />
          ))}
        </RowGroup>
      )}
      {closing.status === 'open' && closing.yourRole === 'buyer' && (
        <Notice icon={ShieldAlert} text={WIRE_WARNING} />
      )}
    </Section>
  );
}
