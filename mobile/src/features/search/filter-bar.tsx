import { PROPERTY_TYPES } from '@open-house/contract/listings/listing';
import { SORTS, type Search } from '@open-house/contract/search/endpoints';
import { describePrice, describeRooms } from '@open-house/contract/search/filters';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShopper } from '@/features/favorites/use-shopper';
import { SaveSearchButton } from '@/features/saved-searches/save-search-button';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { Choices } from '@/ui/form/choice-field';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/theme';
import { FilterSheet } from './filter-sheet';

interface FilterBarProps {
  search: Search;
  onChange: (changes: Search) => void;
}

export function FilterBar({ search, onChange }: FilterBarProps): ReactElement {
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  const { isAgent } = useShopper();
  const { openThisWeekend, sort, ...filters } = search;
  const inForce = [
    describePrice(filters),
    describeRooms(filters),
    filters.type ? PROPERTY_TYPES[filters.type] : '',
  ].filter(Boolean);
  const close = (): void => setSheet(undefined);
  const opensFilters = { role: 'button', onPress: () => setSheet('filters') } as const;

  function apply(changes: Search): void {
    close();
    onChange(changes);
  }

  return (
    <Column gap={1} style={styles.bar}>
      <ChipRail>
        <Chip {...opensFilters} icon={SlidersHorizontal} label="Filters" />
        {inForce.map((label) => (
          <Chip key={label} {...opensFilters} isOn label={label} />
        ))}
        <Chip
          label="Open this weekend"
          isOn={openThisWeekend === true}
          onPress={() => onChange({ openThisWeekend: !openThisWeekend })}
        />
      </ChipRail>
      <Row wrap gap={0} justify="space-between" style={styles.actions}>
        <Button
          kind="quiet"
          compact
          icon={ArrowUpDown}
          label={`Sort: ${SORTS[sort ?? 'newest']}`}
          onPress={() => setSheet('sort')}
        />
        {!isAgent && <SaveSearchButton filters={filters} />}
      </Row>
      {sheet === 'filters' && <FilterSheet filters={filters} onApply={apply} onClose={close} />}
      {sheet === 'sort' && (
        <Sheet title="Sort by" onClose={close}>
          <Choices
            label="Sort by"
            options={SORTS}
            value={sort ?? 'newest'}
            onChange={(chosen) => apply({ sort: chosen })}
          />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -space(1), marginBottom: -space(3) },
  actions: { marginHorizontal: -space(3) },
});
