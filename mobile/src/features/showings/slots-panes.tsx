import type { FreeTimes } from '@open-house/contract/showing-rules/free-times';
import { MAX_SLOTS } from '@open-house/contract/showings/request-rules';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useUser } from '@/api/session';
import { FieldFrame } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';
import { Pane, Panes } from '@/ui/panes';
import { Loaded } from '@/ui/states';
import { PickedSlots } from './picked-slots';
import { SlotPicker, type SlotsProps } from './slot-picker';

interface SlotsPanesProps<Values extends FieldValues> {
  form: Form<Values>;
  timeZone: string;
  freeTimes: UseQueryResult<FreeTimes>;
  /** Goes above the picks. */
  heading: ReactNode;
  children?: ReactNode;
}

/** The body of a form that asks for times: the picks beside the picker. */
export function SlotsPanes<Values extends { slots: string[] }>({
  form,
  timeZone,
  freeTimes,
  heading,
  children,
}: SlotsPanesProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'slots' as Path<Values>,
  });
  const picks: SlotsProps = { timeZone, slots: field.value as string[], onChange: field.onChange };
  const isInstant = useUser().role === 'agent' && freeTimes.data?.confirmsAgents;
  return (
    <Panes>
      <Pane share={2}>
        {heading}
        <FieldFrame
          label={`Pick up to ${MAX_SLOTS} times`}
          hint={
            isInstant
              ? 'This home needs no approval: your first choice is booked at once.'
              : undefined
          }
          error={fieldState.error?.message}
        >
          <PickedSlots {...picks} />
        </FieldFrame>
      </Pane>
      <Pane share={3}>
        <Loaded query={freeTimes}>{(times) => <SlotPicker {...picks} times={times} />}</Loaded>
        {children}
      </Pane>
    </Panes>
  );
}
