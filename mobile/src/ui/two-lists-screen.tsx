import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { useHasTwoPanes } from './panes';
import { contentWidth, GUTTER, ScreenFrame } from './screen';
import { Segments } from './segments';
import { Text } from './text';
import { space } from './theme';

const OVER_A_LIST = { paddingHorizontal: GUTTER, paddingVertical: space(2) };

interface TwoListsScreenProps {
  title: string;
  /** Each a `PagedList`, by its name. */
  lists: Record<string, ReactElement>;
}

/** One list at a time on a phone, and both side by side where there is room. */
export function TwoListsScreen({ title, lists }: TwoListsScreenProps): ReactElement {
  const names = Object.keys(lists);
  const [chosen = '', setChosen] = useState(names[0]);
  const showsBoth = useHasTwoPanes();
  const options = Object.fromEntries(names.map((name) => [name, name]));
  return (
    <ScreenFrame title={title} wide={showsBoth}>
      {!showsBoth && (
        <View style={[OVER_A_LIST, contentWidth()]}>
          <Segments label="Show" options={options} value={chosen} onChange={setChosen} />
        </View>
      )}
      <Row grow gap={0} align="stretch" style={contentWidth(showsBoth)}>
        {(showsBoth ? names : [chosen]).map((name) => (
          <Column key={name} gap={0} grow>
            {showsBoth && (
              <Text size="title" heading={2} style={OVER_A_LIST}>
                {name}
              </Text>
            )}
            {lists[name]}
          </Column>
        ))}
      </Row>
    </ScreenFrame>
  );
}
