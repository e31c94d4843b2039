import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { WithBottomBar } from '@/shell/edge-bars';
import { AboveKeyboard } from './keyboard';
import { SafeArea } from './safe-area';
import { ScreenFrame, TabHeaderContext } from './screen';
import { Text } from './text';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const onPhone = (content) =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <TabHeaderContext value={{ accessory: null }}>{content}</TabHeaderContext>
    </SafeAreaInsetsContext>,
  );

/** All the padding at the foot of the views around these words. */
function roomUnder(words) {
  let room = 0;
  for (let view = screen.getByText(words); view; view = view.parent)
    if (view.type === 'View') room += StyleSheet.flatten(view.props.style)?.paddingBottom ?? 0;
  return room;
}

const lifts = () => screen.UNSAFE_queryAllByType(AboveKeyboard).length > 0;

test('a screen keeps clear of the home bar once, and rises with the keyboard', () => {
  onPhone(
    <ScreenFrame title="Chat" footer={<Text>Composer</Text>}>
      <SafeArea>
        <Text>Messages</Text>
      </SafeArea>
    </ScreenFrame>,
  );
  expect([roomUnder('Messages'), roomUnder('Composer'), lifts()]).toEqual([34, 34, true]);
});

test('a screen can run under the home bar and the keyboard, with its buttons still clear', () => {
  onPhone(
    <ScreenFrame title="Homes" clearOf={[]} keyboard="covers">
      <Text>Map</Text>
      <SafeArea>
        <Text>Near me</Text>
      </SafeArea>
    </ScreenFrame>,
  );
  expect([roomUnder('Map'), roomUnder('Near me'), lifts()]).toEqual([0, 34, false]);
});

test('a bar under the screen takes over the edge while it shows, and always rises', () => {
  onPhone(
    <WithBottomBar bar={<Text>Panic</Text>}>
      <ScreenFrame title="Homes" keyboard="covers">
        <Text>List</Text>
      </ScreenFrame>
    </WithBottomBar>,
  );
  const layOut = (height) =>
    fireEvent(screen.getByText('Panic'), 'layout', { nativeEvent: { layout: { height } } });
  layOut(64);
  expect([roomUnder('List'), roomUnder('Panic'), lifts()]).toEqual([34, 34, true]);
  layOut(0);
  expect([roomUnder('List'), roomUnder('Panic'), lifts()]).toEqual([34, 0, false]);
});
