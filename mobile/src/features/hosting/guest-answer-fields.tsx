import { ANSWER_ANYWAY, whyStateHoldsBack } from '@open-house/contract/compliance/held-back';
import type { GuestIdentity } from '@open-house/contract/visits/visit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { AnswerFields } from '@/features/buyers/answer-fields';
import { Button } from '@/ui/button';
import type { Form } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';

interface GuestAnswerFieldsProps {
  form: Form<GuestIdentity>;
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
