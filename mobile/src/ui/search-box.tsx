import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Input } from './form/text-field';
import { Icon } from './icon';
import { radius, space } from './theme';

interface SearchBoxProps extends Omit<ComponentProps<typeof Input>, 'kind' | 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** For a search that waits to be asked, rather than following each letter. */
  onSubmit?: () => void;
  onClear?: () => void;
}

export function SearchBox({ onSubmit, onClear, ...input }: SearchBoxProps): ReactElement {
  const hasText = input.value !== '';
  return (
    <View style={styles.box}>
      <Input
        {...input}
        kind="search"
        onSubmitEditing={onSubmit}
        style={[styles.input, hasText && styles.clearable]}
      />
      {onSubmit ? (
        <IconButton label="Search" icon={Search} onPress={onSubmit} style={styles.submit} />
      ) : (
        <View style={styles.lens}>
          <Icon of={Search} size={22} color="muted" />
        </View>
      )}
      {hasText && (
        <IconButton
          label="Clear the search"
          icon={X}
          color="muted"
          onPress={onClear ?? (() => input.onChangeText(''))}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { minHeight: space(13), paddingLeft: space(12), borderRadius: radius.pill },
  clearable: { paddingRight: space(12) },
  submit: { position: 'absolute', left: space(1) },
  lens: { position: 'absolute', left: space(4), pointerEvents: 'none' },
  clear: { position: 'absolute', right: space(1) },
});
