import {
  closingDates,
  type Closing,
  type ClosingDates,
} from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { planMove } from '@open-house/contract/closings/plan-move';
import { dayInWords } from '@open-house/contract/core/days';
import { day } from '@open-house/contract/core/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { HomeHeading } from '@/features/listings/home-heading';
import { DayField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Pane, Panes } from '@/ui/panes';
import { Text } from '@/ui/text';
import { useScreenRouter } from '@/ui/use-screen-router';
import { RiskNotice } from './risk-notice';
import { ShutBanksNotice } from './shut-banks-notice';
import { RouteClosing } from './route-closing';

function Preview({ closing, dates }: { closing: Closing; dates: ClosingDates }): ReactElement {
  const moves = planMove(closing, dates);
  const stranded = closing.milestones.filter(
    ({ id, done, followsClosing, due }) =>
      !done && !followsClosing && due > dates.closingOn && !moves.some((move) => move.id === id),
  );
  return (
    <Section title="What moves">
      <RiskNotice closing={{ ...closing, ...dates }} />
      {moves.length === 0 ? (
        <Text color="muted">Choose a new date to see what moves with it.</Text>
      ) : (
        <RowGroup>
          {moves.map(({ id, title, due, movesTo }) => (
            <ListRow
              key={id}
              title={title}
              detail={`From ${dayInWords(due)} to ${dayInWords(movesTo)}`}
            />
          ))}
        </RowGroup>
      )}
      {stranded.map(({ id, title, due }) => (
        <Notice
          key={id}
          tone="warning"
          title={title}
          text={`It stays on ${dayInWords(due)}, which is after this closing date.`}
        />
      ))}
    </Section>
  );
}

function MoveForm({ title, closing }: { title: string; closing: Closing }): ReactElement {
  const { to } = useLocalSearchParams<{ to?: string }>();
  const move = useWrite(closingsApi.move);
  const { goBack } = useScreenRouter();
  const form = useForm({
    schema: closingDates,
    saved: {
      acceptedOn: closing.acceptedOn,
      closingOn: to && day.isValidSync(to) ? to : closing.closingOn,
    },
    onSubmit: (dates) => move({ closingId: closing.id, ...dates }).then(goBack),
  });
  const dates = useWatch({ control: form.control });
  return (
    <FormScreen title={title} wide form={form} submitLabel="Save the dates">
      <Panes>
        <Pane>
          <HomeHeading
            home={closing.listing}
            detail={`Now closing ${dayInWords(closing.closingOn)}`}
          />
          <DayField
            form={form}
            name="closingOn"
            label="Closing date"
            hint="Everyone who follows this closing is told."
          />
          <ShutBanksNotice closingOn={dates.closingOn} />
          <DayField form={form} name="acceptedOn" label="Acceptance date" />
        </Pane>
        <Pane>
          {closingDates.isValidSync(dates) && <Preview closing={closing} dates={dates} />}
        </Pane>
      </Panes>
    </FormScreen>
  );
}

export function MoveScreen({ title }: { title: string }): ReactElement {
  return (
    <VerifiedOnly title={title} orAssistant>
      <RouteClosing title={title}>
        {(closing) => <MoveForm title={title} closing={closing} />}
      </RouteClosing>
    </VerifiedOnly>
  );
}
