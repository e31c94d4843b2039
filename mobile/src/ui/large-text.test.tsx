import { render, screen } from '@testing-library/react-native';
import Plus from 'lucide-react-native/icons/plus';
import { Dimensions } from 'react-native';
import { Button } from './button';
import { InBarContext, Text } from './text';

function showAt(fontScale, content) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  render(content);
}

test.each([
  [1, 'Sun, Mar\u00A07 · 11\u00A0AM–\u20601\u00A0PM'],
  [2, 'Sun, Mar 7 · 11\u00A0AM–1\u00A0PM'],
])('at %i times the text size, as much of a time stays whole as a line can hold', (size, words) => {
  showAt(size, <Text>Sun, {'Mar 7 · 11 AM–1 PM'}</Text>);
  expect(screen.toJSON().children.join('')).toBe(words);
});

test.each([
  [1, 1],
  [2, 0],
])("at %i times the text size, a header's button keeps its name", (size, labels) => {
  showAt(
    size,
    <InBarContext value>
      <Button icon={Plus} label="New event" onPress={() => {}} />
    </InBarContext>,
  );
  expect(screen.getByRole('button', { name: 'New event' })).toBeOnTheScreen();
  expect(screen.queryAllByText('New event')).toHaveLength(labels);
});
