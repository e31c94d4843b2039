import { fireEvent, screen, within } from '@testing-library/react-native';

export const sees = (text) => screen.findAllByText(text);

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const choose = (group, name) =>
  fireEvent.press(within(screen.getByLabelText(group)).getByRole('radio', { name }));
