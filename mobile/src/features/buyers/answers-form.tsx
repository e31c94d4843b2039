import { answers, pickAnswers } from '@open-house/contract/buyers/buyer-profile';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { formatMoney } from '@open-house/contract/core/money';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useWrite } from '@/api/writes';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/notice';
import { AnswerFields } from './answer-fields';

export function AnswersForm({
  onSaved,
  beside,
}: {
  onSaved: () => void;
  beside?: ReactElement;
}): ReactElement {
  const saved = pickAnswers(useUser().buyerProfile ?? {});
  const save = useWrite(buyersApi.saveProfile);
  const form = useForm({
    schema: answers,
    defaults: { ...saved, downPayment: saved.downPayment && formatMoney(saved.downPayment) },
    onSubmit: (given) => save(given).then(() => onSaved()),
  });
  return (
    <FormScreen title="Buyer profile" form={form} submitLabel="Save" beside={beside}>
      <Notice
        icon={EyeOff}
        text="Skip any of these. Hosts and sellers see them when you check in, and you can hold any back at the door."
      />
      <AnswerFields form={form} />
    </FormScreen>
  );
}
