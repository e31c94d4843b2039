import { countOf, formatNumber } from '@open-house/contract/core/words';
import type { ImportOutcome } from '@open-house/contract/listing-imports/outcome';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Divider } from '@/ui/layout';
import { Stat, Stats } from '@/ui/stat';

export function OutcomeCard({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { created, updated, unchanged, skipped, drafts, events, pastOpenHouses } = outcome;
  const { movedEvents, cancelledEvents } = outcome;
  const counts = { New: created, Updated: updated, Skipped: skipped.length, Unchanged: unchanged };
  return (
    <Card>
      <Stats>
        {Object.entries(counts).map(([label, count]) => (
          <Stat key={label} label={label} value={formatNumber(count)} />
        ))}
      </Stats>
      {drafts + events + movedEvents + cancelledEvents + pastOpenHouses > 0 && <Divider />}
      {events > 0 && <IconLine icon={CalendarPlus} text={countOf(events, 'new open house')} />}
      {movedEvents > 0 && (
        <IconLine
          icon={CalendarClock}
          text={`${countOf(movedEvents, 'open house')} at a new time`}
        />
      )}
      {cancelledEvents > 0 && (
        <IconLine
          icon={CalendarX}
          color="warning"
          text={`${countOf(cancelledEvents, 'event')} cancelled, with word to those who were coming`}
        />
      )}
      {pastOpenHouses > 0 && (
        <IconLine
          icon={CalendarX}
          text={`${countOf(pastOpenHouses, 'past open house')} left out`}
        />
      )}
      {drafts > 0 && (
        <IconLine icon={EyeOff} text={`${countOf(drafts, 'draft')}, which buyers can't see`} />
      )}
    </Card>
  );
}
