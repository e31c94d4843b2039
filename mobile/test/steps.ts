import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export const eventually = (check) => waitFor(check, { interval: 100 });

export const sees = (text) => eventually(() => screen.getAllByText(text));

export const press = async (name, role = 'button') =>
  fireEvent.press(await eventually(() => screen.getByRole(role, { name })));

export const choose = (group, name) =>
  fireEvent.press(within(screen.getByLabelText(group)).getByRole('radio', { name }));
