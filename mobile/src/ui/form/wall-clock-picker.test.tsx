import { takeYearFrom } from '@open-house/contract/core/time';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { press } from '../../../test/steps';
import { WallClockPicker } from './wall-clock-picker';

test("the phone's own zone does not shift a reading, even one that its clocks skip", async () => {
  takeYearFrom({ now: () => '2027-03-01T00:00:00.000Z' });
  const onChange = jest.fn();
  render(
    <WallClockPicker withTime label="Starts" reading="2027-03-07T13:00" onChange={onChange} />,
  );
  const picked = { timestamp: Date.UTC(2027, 2, 14, 2, 30), utcOffset: 0 };

  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Starts'), 'change', { nativeEvent: picked });
  } else {
    NativeModules.RNCDatePicker.open.mockResolvedValue({ ...picked, action: 'dateSetAction' });
    NativeModules.RNCTimePicker.open.mockResolvedValue({ ...picked, action: 'timeSetAction' });
    await press('Starts: Sun, Mar 7 · 1 PM');
  }
  await waitFor(() => expect(onChange.mock.calls).toEqual([['2027-03-14T02:30']]));
});

test('a time alone is picked with no date', async () => {
  const onChange = jest.fn();
  render(<WallClockPicker timeOnly label="Time" reading="10:00" onChange={onChange} />);
  const picked = { timestamp: Date.UTC(2000, 0, 1, 14, 30), utcOffset: 0 };

  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Time'), 'change', { nativeEvent: picked });
  } else {
    NativeModules.RNCTimePicker.open.mockResolvedValue({ ...picked, action: 'timeSetAction' });
    await press('Time: 10 AM');
  }
  await waitFor(() => expect(onChange.mock.calls).toEqual([['14:30']]));
});
