import { render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';
import { QrSymbol } from './qr-symbol';

test.each([
  ['https://a.test/c/1', 200],
  [`https://open-house.test/door/${'x'.repeat(80)}`, 358],
])('the code of %s leaves 4 modules blank on each side', (value, room) => {
  render(<QrSymbol value={value} room={room} />);
  const margin = (room - screen.UNSAFE_getByType(Svg).props.width) / 2;
  const moduleWidth = screen.UNSAFE_getByType(Path).props.strokeWidth;
  expect(Math.floor(margin / moduleWidth)).toBe(4);
});
