import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldFrame } from './form/field';
import { LiveText } from './live-text';
import { Notice } from './notice';
import { toast } from './toast';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
beforeEach(() => announce.mockClear());

// TalkBack reads the live region itself, and would say an announcement a second time.
const expectSpoken = (...words) =>
  expect(announce.mock.calls.map(([said]) => said)).toEqual(Platform.OS === 'ios' ? words : []);

test('live words are read as they change, and not at each render', () => {
  render(<LiveText>1 of 3</LiveText>);
  screen.rerender(<LiveText bold>1 of 3</LiveText>);
  screen.rerender(<LiveText>2 of 3</LiveText>);
  expectSpoken('1 of 3', '2 of 3');
  expect(screen.getByText('2 of 3')).toHaveProp('aria-live', 'polite');
});

test('errors are read once each, and hints not at all', () => {
  render(
    <>
      <FieldFrame label="ZIP" error="Enter five digits." />
      <FieldFrame label="Price" hint="In dollars." />
      <Notice tone="danger" text="That failed." />
      <Notice tone="danger" text="That failed." />
      <Notice text="Good to know." />
    </>,
  );
  expectSpoken('ZIP · Enter five digits.', 'That failed.');
});

test('a toast is read with its description', () => {
  act(() => {
    toast('Showing confirmed', { description: 'Sunday at 2' });
    toast.error('RSVPs are full.');
  });
  expectSpoken('Showing confirmed · Sunday at 2', 'RSVPs are full.');
});
