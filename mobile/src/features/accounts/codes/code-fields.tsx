import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_MINUTES,
} from '@open-house/contract/accounts/credentials';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { space, typeSizes } from '@/ui/theme';
import { toast } from '@/ui/toast';
import type { SentCode } from './code-flow';

export function CodeFields<Values extends { code: string }>({
  form,
  sent,
}: {
  form: Form<Values>;
  /** With no `startOver`, the recipient is not the user's to choose. */
  sent: Pick<SentCode, 'shownTo' | 'notice' | 'resend'> & Partial<SentCode>;
}): ReactElement {
  async function resend(): Promise<void> {
    await sent.resend();
    toast.success('A new code is on its way. Use that one.');
  }

  return (
    <>
      <Notice tone="positive" icon={Send} title={sent.shownTo} text={sent.notice} />
      <TextField
        form={form}
        name={'code' as Path<Values>}
        kind="oneTimeCode"
        label="Code"
        hint={`${ONE_TIME_CODE_LENGTH} digits. It lasts ${ONE_TIME_CODE_MINUTES} minutes.`}
        autoFocus
        next="submit"
        style={{ fontSize: typeSizes.title.fontSize, letterSpacing: space(2), textAlign: 'center' }}
      />
      <Row wrap gap={2}>
        <Button grow kind="secondary" compact label="Send a new code" onPress={resend} />
        {sent.startOver && (
          <Button
            grow
            kind="secondary"
            compact
            label="Send it elsewhere"
            onPress={sent.startOver}
          />
        )}
      </Row>
    </>
  );
}
