import { zip } from '@open-house/contract/core/fields';
import { searchApi } from '@open-house/contract/search/endpoints';
import { describePlace, type SearchFilters } from '@open-house/contract/search/filters';
import { ANYWHERE, parsePlace, type Place } from '@open-house/contract/search/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRead } from '@/api/queries';
import { useAgentRegions } from '@/features/agents/use-agent-regions';
import { IconButton } from '@/ui/button';
import { FieldFrame } from '@/ui/form/field';
import { Input } from '@/ui/form/text-field';
import { ListRow, RowGroup } from '@/ui/list-row';
import { radius, space } from '@/ui/theme';

interface PlaceBoxProps {
  filters: SearchFilters;
  onChoose: (place: Place) => void;
}

export function PlaceBox({ filters, onChoose }: PlaceBoxProps): ReactElement {
  // Null while the box shows the place that was searched.
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const typed = parsePlace(draft ?? '', useAgentRegions());
  // "Ma" may be the start of Manchester as well as a state.
  const startingWith = typed.zip ? null : (typed.city ?? draft?.trim());
  const cities = useRead(searchApi.cities, startingWith ? { startingWith } : null, {
    keepPrevious: true,
  });
  const suggestions = startingWith ? (cities.data?.items ?? []) : [];
  const text = draft ?? describePlace(filters);

  function edit(value: string | null): void {
    setDraft(value);
    setError(undefined);
  }

  function choose(place: Place): void {
    if (!zip.isValidSync(place.zip)) return setError('ZIP must be 5 digits.');
    edit(null);
    Keyboard.dismiss();
    onChoose(place);
  }

  const submit = (): void => (draft === null ? undefined : choose(typed));

  return (
    <FieldFrame error={error}>
      <View style={styles.box}>
        <Input
          kind="search"
          label="City or ZIP"
          placeholder="City or ZIP"
          maxLength={80}
          value={text}
          isInvalid={Boolean(error)}
          onChangeText={edit}
          onSubmitEditing={submit}
          style={styles.input}
        />
        <IconButton label="Search" icon={Search} onPress={submit} style={styles.search} />
        {text !== '' && (
          <IconButton
            label="Clear the place"
            icon={X}
            color="muted"
            onPress={() => choose(ANYWHERE)}
            style={styles.clear}
          />
        )}
      </View>
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((city) => (
            <ListRow
              key={describePlace(city)}
              icon={MapPin}
              title={describePlace(city)}
              onPress={() => choose({ ...city, zip: null })}
            />
          ))}
        </RowGroup>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { minHeight: space(13), paddingHorizontal: space(12), borderRadius: radius.pill },
  search: { position: 'absolute', left: space(1) },
  clear: { position: 'absolute', right: space(1) },
});
