import { ANSWER_ANYWAY, whyStateHoldsBack } from '@open-house/contract/compliance/held-back';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { AnswerFields } from '@/features/buyers/answer-fields';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { GuestForm } from './use-guest-form';

interface GuestAnswerFieldsProps {
  form: GuestForm;
  state: string;
}

export function GuestAnswerFields({ form, state }: GuestAnswerFieldsProps): ReactElement {
  const [reason, setReason] = useState(whyStateHoldsBack(state));
  return (
    <>
      <AnswerFields form={form} prefix="answers." withoutMoneyAndTiming={reason !== null} />
      {reason && (
        <Notice
          icon={EyeOff}
          text={reason}
          action={
            <Button
              kind="secondary"
              compact
              label={ANSWER_ANYWAY}
              onPress={() => setReason(null)}
            />
          }
        />
      )}
    </>
  );
}
