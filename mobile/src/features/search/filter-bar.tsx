import { valuesOf } from '@open-house/contract/core/words';
import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { Search } from '@open-house/contract/search/endpoints';
import { filtersInForce, OPEN_THIS_WEEKEND } from '@open-house/contract/search/filters';
import DoorOpen from 'lucide-react-native/icons/door-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { PROPERTY_ICONS } from '@/features/listings/property-icons';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import type { IconType } from '@/ui/icon';
import { FilterSheet } from './filter-sheet';

interface Shortcut {
  label: string;
  icon: IconType;
  isOn?: true;
  changes: Search;
}

/** The filters in force, which a tap lifts, then those that one tap can set. */
function shortcutsFor(search: Search): Shortcut[] {
  const inForce = filtersInForce(search).map(([label, ...names]): Shortcut => ({
    label,
    icon: X,
    isOn: true,
    changes: Object.fromEntries(names.map((name) => [name, null])),
  }));
  const weekend = { label: OPEN_THIS_WEEKEND, icon: DoorOpen, changes: { openThisWeekend: true } };
  const types = valuesOf(PROPERTY_TYPES).map((type) => ({
    label: PROPERTY_TYPES[type],
    icon: PROPERTY_ICONS[type],
    changes: { type },
  }));
  return [...inForce, ...(search.openThisWeekend ? [] : [weekend]), ...(search.type ? [] : types)];
}

interface FilterBarProps {
  search: Search;
  onChange: (changes: Search) => void;
}

export function FilterBar({ search, onChange }: FilterBarProps): ReactElement {
  const [isEditing, setEditing] = useState(false);

  function apply(changes: Search): void {
    setEditing(false);
    onChange(changes);
  }

  return (
    <>
      <ChipRail>
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label="Filters"
          onPress={() => setEditing(true)}
        />
        {shortcutsFor(search).map(({ changes, ...chip }) => (
          <Chip key={chip.label} {...chip} onPress={() => onChange(changes)} />
        ))}
      </ChipRail>
      {isEditing && (
        <FilterSheet filters={search} onApply={apply} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
