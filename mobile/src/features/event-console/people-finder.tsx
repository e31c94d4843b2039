import { valuesOf } from '@open-house/contract/core/words';
import { CONSOLE_FILTERS, type ConsoleView } from '@open-house/contract/event-console/endpoints';
import type { ReactElement } from 'react';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { Column } from '@/ui/layout';
import { SearchBox } from '@/ui/search-box';

interface PeopleFinderProps {
  view: ConsoleView;
  onChange: (changes: ConsoleView) => void;
}

export function PeopleFinder({
  view: { matching, only, order },
  onChange,
}: PeopleFinderProps): ReactElement {
  const isRanked = order === 'readiness';
  return (
    <Column gap={2}>
      <SearchBox
        label="Search attendees"
        placeholder="Name, code, comment or note"
        maxLength={200}
        value={matching ?? ''}
        onChangeText={(typed) => onChange({ matching: typed || undefined })}
      />
      <ChipRail>
        <Chip
          label="Best first"
          isOn={isRanked}
          onPress={() => onChange({ order: isRanked ? 'newest' : 'readiness' })}
        />
        {valuesOf(CONSOLE_FILTERS).map((filter) => (
          <Chip
            key={filter}
            label={CONSOLE_FILTERS[filter]}
            isOn={filter === only}
            onPress={() => onChange({ only: filter === only ? undefined : filter })}
          />
        ))}
      </ChipRail>
    </Column>
  );
}
