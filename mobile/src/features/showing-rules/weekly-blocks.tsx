import { showingRulesApi, weeklyBlockInput } from '@open-house/contract/showing-rules/endpoints';
import {
  describeWeeklyBlock,
  WEEKDAYS,
  type WeeklyBlock,
} from '@open-house/contract/showing-rules/rules';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { FieldFrame } from '@/ui/form/field';
import { FormButton } from '@/ui/form/form-button';
import type { Form } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { toast } from '@/ui/toast';
import { HoursFields } from './hours-fields';

function WeekdaysField({ form }: { form: Form<WeeklyBlock> }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });
  const chosen = field.value;
  return (
    <FieldFrame label="Days" error={fieldState.error?.message}>
      <Row role="group" aria-label="Days" wrap gap={2}>
        {WEEKDAYS.map((name, weekday) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isOn={chosen.includes(weekday)}
            onPress={() =>
              field.onChange(
                chosen.includes(weekday)
                  ? chosen.filter((other) => other !== weekday)
                  : [...chosen, weekday],
              )
            }
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function WeeklyBlocks({ listingId }: { listingId: string }): ReactElement | null {
  const blocks = useRead(showingRulesApi.get, { listingId }).data?.weeklyBlocks;
  const save = useWrite(showingRulesApi.saveWeeklyBlocks);
  if (!blocks) return null;
  const allBut = (block: WeeklyBlock): WeeklyBlock[] =>
    blocks.filter((other) => describeWeeklyBlock(other) !== describeWeeklyBlock(block));

  async function add(block: WeeklyBlock): Promise<void> {
    const { coversShowing } = await save({ listingId, weeklyBlocks: [...allBut(block), block] });
    if (coversShowing)
      toast.warning('Blocked, but a showing that is booked then stays until the agent moves it.');
    else toast.success('Blocked every week.');
  }

  return (
    <>
      {blocks.length > 0 && (
        <RowGroup>
          {blocks.map((block) => {
            const when = describeWeeklyBlock(block);
            return (
              <ListRow
                key={when}
                icon={Repeat}
                title={when}
                trailing={
                  <IconButton
                    icon={X}
                    color="muted"
                    label={`Unblock ${when}`}
                    onPress={() => save({ listingId, weeklyBlocks: allBut(block) })}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
      <FormButton
        icon={Repeat}
        label="Block every week"
        title="Block every week"
        submitLabel="Block these times"
        schema={weeklyBlockInput}
        defaults={{ weekdays: [], from: '1 PM', to: '3 PM' }}
        onSubmit={add}
      >
        {(form) => (
          <>
            <WeekdaysField form={form} />
            <HoursFields form={form} label="Blocked" from="from" to="to" />
          </>
        )}
      </FormButton>
    </>
  );
}
