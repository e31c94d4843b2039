import { searchApi } from '@open-house/contract/search/endpoints';
import { describePlace, type SearchFilters } from '@open-house/contract/search/filters';
import { ANYWHERE, type Place } from '@open-house/contract/search/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '@/api/queries';
import { IconButton } from '@/ui/button';
import { FieldFrame } from '@/ui/form/field';
import { Input } from '@/ui/form/text-field';
import { ListRow, RowGroup } from '@/ui/list-row';
import { radius, space } from '@/ui/theme';
import type { PlaceDraft } from './use-place-draft';

interface PlaceBoxProps {
  filters: SearchFilters;
  draft: PlaceDraft;
  /** With no place, searches for what the box holds. */
  onSearch: (place?: Place) => void;
}

export function PlaceBox({ filters, draft, onSearch }: PlaceBoxProps): ReactElement {
  const { place, error } = draft;
  // "Ma" may be the start of Manchester as well as a state.
  const startingWith = place && !place.zip && (place.city ?? draft.text?.trim());
  const cities = useRead(searchApi.cities, startingWith ? { startingWith } : null, {
    keepPrevious: true,
  });
  const suggestions = startingWith ? (cities.data?.items ?? []) : [];
  const text = draft.text ?? describePlace(filters);
  const submit = (): void => onSearch();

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
          onChangeText={draft.setText}
          onSubmitEditing={submit}
          style={styles.input}
        />
        <IconButton label="Search" icon={Search} onPress={submit} style={styles.search} />
        {text !== '' && (
          <IconButton
            label="Clear the place"
            icon={X}
            color="muted"
            onPress={() => onSearch(ANYWHERE)}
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
              onPress={() => onSearch({ ...city, zip: null })}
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
