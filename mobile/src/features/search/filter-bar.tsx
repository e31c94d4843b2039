import { valuesOf } from '@open-house/contract/core/words';
import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import type { Search } from '@open-house/contract/search/endpoints';
import { describePrice, describeRooms } from '@open-house/contract/search/filters';
import DoorOpen from 'lucide-react-native/icons/door-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { PROPERTY_ICONS } from '@/features/listings/property-icons';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import type { IconType } from '@/ui/icon';
import { FilterSheet } from './filter-sheet';

const WEEKEND = 'Open this weekend';

interface Shortcut {
  label: string;
  icon: IconType;
  isOn?: true;
  changes: Search;
}

/** The filters in force, which a tap lifts, then those that one tap can set. */
function shortcutsFor(search: Search): Shortcut[] {
  const inForce = (label: string, changes: Search): Shortcut => ({
    label,
    changes,
    icon: X,
    isOn: true,
  });
  const types = valuesOf(PROPERTY_TYPES).map((type) => ({
    label: PROPERTY_TYPES[type],
    icon: PROPERTY_ICONS[type],
    changes: { type },
  }));
  return [
    inForce(describePrice(search), { minPrice: null, maxPrice: null }),
    inForce(describeRooms(search), { minBeds: null, minBaths: null }),
    inForce(search.type ? PROPERTY_TYPES[search.type] : '', { type: null }),
    search.openThisWeekend
      ? inForce(WEEKEND, { openThisWeekend: null })
      : { label: WEEKEND, icon: DoorOpen, changes: { openThisWeekend: true } },
    ...(search.type ? [] : types),
  ].filter(({ label }) => label);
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
