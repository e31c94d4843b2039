import { formatMoney } from '@open-house/contract/core/money';
import { dayOf } from '@open-house/contract/core/time';
import { countOf, dotted, formatNumber, valuesOf } from '@open-house/contract/core/words';
import { monthsApi } from '@open-house/contract/months/endpoints';
import {
  addMonths,
  monthInWords,
  type Month,
  type MonthFigures,
  type MonthSummary,
} from '@open-house/contract/months/month';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Contact from 'lucide-react-native/icons/contact-round';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { LiveText } from '@/ui/live-text';
import { Screen } from '@/ui/screen';
import { Segments } from '@/ui/segments';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';

const TITLE = 'Month in review';
const SCOPES = { own: 'Yours', team: "The team's" };

const FIGURES = {
  openHouses: { icon: DoorOpen, one: 'Open house' },
  visitors: { icon: Users, one: 'Visitor' },
  leads: { icon: Contact, one: 'Lead' },
  showings: { icon: CalendarCheck, one: 'Showing' },
  closings: { icon: KeyRound, one: 'Closing' },
};

const describe = (figures: MonthFigures): string =>
  dotted(
    ...valuesOf(FIGURES).map(
      (name) =>
        figures[name] > 0 &&
        countOf(figures[name], FIGURES[name].one.toLowerCase()).replaceAll(' ', '\u00a0'),
    ),
    figures.closings > figures.unpriced && formatMoney(figures.closedVolume),
  );

function Summary({ total, agents }: MonthSummary): ReactElement {
  return (
    <>
      <RowGroup>
        {valuesOf(FIGURES).map((name) => (
          <ListRow
            key={name}
            icon={FIGURES[name].icon}
            title={`${FIGURES[name].one}s`}
            trailing={<Text size="title">{formatNumber(total[name])}</Text>}
          />
        ))}
      </RowGroup>
      <Card>
        <Column gap={0}>
          <Text size="display">{formatMoney(total.closedVolume)}</Text>
          <Text size="small" color="muted">
            {dotted(
              'Closed volume',
              total.unpriced > 0 &&
                `Leaves out ${countOf(total.unpriced, 'closing')} with no price`,
            )}
          </Text>
        </Column>
      </Card>
      {agents.length > 0 && (
        <Section title="By agent">
          <RowGroup>
            {agents.map((agent) => (
              <ListRow
                key={agent.id}
                leading={<Avatar name={agent.name} />}
                title={agent.name}
                detail={describe(agent)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function MonthInReview(): ReactElement {
  const { team } = useUser();
  const teamId = team?.seat === 'assistant' ? undefined : team?.id;
  const { of } = useLocalSearchParams<{ of?: string }>();
  const [scope, setScope] = useState<keyof typeof SCOPES>(of === 'team' ? of : 'own');
  const thisMonth = dayOf(useNow()).slice(0, 7);
  const [month, setMonth] = useState<Month>(thisMonth);
  const ofTeam = teamId && scope === 'team' ? { teamId, month } : null;
  const teams = useRead(monthsApi.ofTeam, ofTeam);
  const own = useRead(monthsApi.mine, ofTeam ? null : { month });
  const query = ofTeam ? teams : own;
  return (
    <Screen title={TITLE} onRefresh={() => query.refetch()}>
      {teamId && (
        <Segments label="Whose month" options={SCOPES} value={scope} onChange={setScope} />
      )}
      <Row>
        <IconButton
          repeats
          label="Previous month"
          icon={ChevronLeft}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <LiveText size="title" center grow>
          {monthInWords(month)}
        </LiveText>
        <IconButton
          repeats
          label="Next month"
          icon={ChevronRight}
          disabled={month >= thisMonth}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Loaded query={query}>{(summary) => <Summary {...summary} />}</Loaded>
      <Text size="small" color="muted">
        {ofTeam
          ? "Events and closings at the team's listings, and the purchases that its agents handled."
          : 'Events that you hosted, and the closings that you handled for a seller or a buyer.'}{' '}
        A lead is a visitor who left a way to reach them.
      </Text>
    </Screen>
  );
}

export function MonthScreen(): ReactElement {
  return (
    <VerifiedOnly title={TITLE}>
      <MonthInReview />
    </VerifiedOnly>
  );
}
