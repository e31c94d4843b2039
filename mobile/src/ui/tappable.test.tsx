import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from './button';

function Queue({ repeats }) {
  const [turn, setTurn] = useState(0);
  return (
    <Button
      key={turn}
      label={`Skipped ${turn}`}
      repeats={repeats}
      onPress={() => setTurn(turn + 1)}
    />
  );
}

let now = 0;

test.each([
  ['a double tap acts once, though a new button takes the place of the first', 200, 5, false, 1],
  ['a later tap in the same spot counts', 500, 0, false, 2],
  ['a quick tap elsewhere counts', 200, 60, false, 2],
  ["each of a stepper's quick taps counts", 200, 0, true, 2],
])('%s', async (_, delay, distance, repeats, skipped) => {
  render(<Queue repeats={repeats} />);
  now += 60_000;
  for (const [timestamp, pageX] of [
    [now, 100],
    [now + delay, 100 + distance],
  ])
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { timestamp, pageX, pageY: 500 } });
  expect(screen.getByRole('button')).toHaveTextContent(`Skipped ${skipped}`);
});
