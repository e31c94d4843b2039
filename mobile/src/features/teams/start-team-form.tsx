import { teamsApi } from '@open-house/contract/teams/endpoints';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Card } from '@/ui/card';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Text } from '@/ui/text';
import { SeatTerms } from './seat-terms';

export function StartTeamForm(): ReactElement {
  const start = useWrite(teamsApi.start);
  const form = useForm({ schema: teamsApi.start.input, onSubmit: (naming) => start(naming) });
  return (
    <FormScreen title="Start a team" form={form} submitLabel="Start the team">
      <Text color="muted">Share listings and a calendar with other agents and assistants.</Text>
      <TextField form={form} name="name" kind="words" label="Team name" next="submit" />
      <Card>
        <SeatTerms seat="lead" />
      </Card>
      <RowGroup>
        <RouteRow icon={Ticket} title="I was invited to a team" route="/team/join" />
      </RowGroup>
    </FormScreen>
  );
}
