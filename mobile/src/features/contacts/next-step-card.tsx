import { nextStepInput, type Contact } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import { addDays, dayInWords } from '@open-house/contract/core/days';
import { dayOf, MINUTE } from '@open-house/contract/core/time';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { DueBadge } from '@/features/closings/due-badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { DayField } from '@/ui/form/date-field';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';

export function NextStepCard({ id: contactId, nextStep, nextStepOn }: Contact): ReactElement {
  const plan = useWrite(contactsApi.planStep);
  const clear = useWrite(contactsApi.clearStep);
  const today = dayOf(useNow(MINUTE));
  const planButton = (
    <FormButton
      label={nextStep ? 'Change' : 'Plan a next step'}
      icon={nextStep ? undefined : CalendarPlus}
      title="Next step"
      submitLabel="Save step"
      schema={nextStepInput}
      defaults={{ nextStep: nextStep ?? '', nextStepOn: nextStepOn ?? addDays(today, 1) }}
      onSubmit={(step) => plan({ contactId, ...step })}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="nextStep"
            label="What to do"
            placeholder="Call about a second look"
          />
          <DayField form={form} name="nextStepOn" label="When" hint="It shows on Today." />
        </>
      )}
    </FormButton>
  );
  if (!nextStepOn) return <Row>{planButton}</Row>;
  return (
    <Card role="group" aria-label="Next step">
      <Row align="flex-start">
        <Column gap={1} grow>
          <Text bold>{nextStep}</Text>
          <Row wrap gap={2}>
            <Text size="small" color="muted">
              {dayInWords(nextStepOn)}
            </Text>
            <DueBadge due={nextStepOn} today={today} />
          </Row>
        </Column>
        <IconButton
          label="Remove step"
          icon={X}
          color="muted"
          onPress={() => clear({ contactId })}
        />
      </Row>
      <Row wrap gap={2}>
        {planButton}
        <Button
          compact
          grow
          icon={Check}
          label="Done"
          onPress={() => clear({ contactId, isDone: true })}
        />
      </Row>
    </Card>
  );
}
