import { showingRulesApi } from '@open-house/contract/showing-rules/endpoints';
import { timeInWords } from '@open-house/contract/showing-rules/hours';
import { APPROVALS, DAYTIME, type Approval } from '@open-house/contract/showing-rules/rules';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { HomeHeading } from '@/features/listings/home-heading';
import { TileField } from '@/features/listings/tile-field';
import { lengthTiles } from '@/features/showings/length-tiles';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { CheckboxField } from '@/ui/form/choice-field';
import { FormScreen } from '@/ui/form/form-screen';
import { OptionCardsField, type OptionCard } from '@/ui/form/option-cards-field';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Pane, Panes } from '@/ui/panes';
import { toast } from '@/ui/toast';
import { useScreenRouter } from '@/ui/use-screen-router';
import { HoursFields } from './hours-fields';
import { RouteRules, type RulesProps } from './route-rules';

const APPROVERS: Record<Approval, OptionCard> = {
  agent: { icon: UserRound, title: APPROVALS.agent, detail: 'Each request comes to your inbox.' },
  sellers: {
    icon: House,
    title: APPROVALS.sellers,
    detail: "It comes to you if they don't answer.",
  },
  none: {
    icon: Zap,
    title: APPROVALS.none,
    detail: 'Verified agents book at once. All others come to you.',
  },
};

const REMOVE_CODE = {
  title: 'Remove the entry code?',
  message: 'Agents with a showing booked will need another way in.',
  action: 'Remove',
};

function RulesForm({ title, listing, rules }: RulesProps): ReactElement {
  const listingId = listing.id;
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const save = useWrite(showingRulesApi.save);
  const { from, to } = rules.hours ?? DAYTIME;
  const form = useForm({
    schema: showingRulesApi.save.input,
    saved: { ...rules, hours: { from: timeInWords(from), to: timeInWords(to) } },
    async onSubmit({ entryCode, ...changes }) {
      await save({ listingId, ...changes, entryCode: entryCode ?? undefined });
      toast.success('Saved. Showings that are booked stay as they are.');
      goBack();
    },
  });
  return (
    <FormScreen wide title={title} form={form} submitLabel="Save rules">
      <Panes>
        <Pane>
          <HomeHeading home={listing} />
          <OptionCardsField form={form} name="approval" label="Who approves" options={APPROVERS} />
          <TextField form={form} name="noticeHours" kind="whole" label="Notice needed, in hours" />
          <HoursFields form={form} label="Shown" from="hours.from" to="hours.to" />
        </Pane>
        <Pane>
          <TileField form={form} name="minutes" label="Length" tiles={lengthTiles(rules.minutes)} />
          <CheckboxField form={form} name="allowsOverlap" label="Showings may overlap" />
          <TextField
            form={form}
            name="instructions"
            kind="paragraph"
            label="Instructions (optional)"
            hint="Shown to an agent once their showing is confirmed."
          />
          <TextField
            form={form}
            name="entryCode"
            kind="code"
            label={rules.hasEntryCode ? 'New entry code (optional)' : 'Entry code (optional)'}
            hint={`${rules.hasEntryCode ? 'Leave it blank to keep the one on file. ' : ''}Only the confirmed agent sees it, from an hour before until the end.`}
          />
          {rules.hasEntryCode && (
            <Button
              kind="quiet"
              compact
              label="Remove the entry code"
              onPress={async () =>
                (await confirm(REMOVE_CODE)) && save({ listingId, entryCode: null })
              }
            />
          )}
        </Pane>
      </Panes>
    </FormScreen>
  );
}

export function RulesScreen(): ReactElement {
  return <RouteRules title="Showing rules" screen={RulesForm} />;
}
