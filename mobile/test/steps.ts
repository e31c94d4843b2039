import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export const sees = (text) => screen.findAllByText(text);

/** The titles in the phone's own headers, which are not text. The top screen's comes last. */
export const headerTitles = () =>
  screen
    .UNSAFE_queryAllByType('RNSScreenStackHeaderConfig')
    .filter(({ props }) => !props.hidden)
    .map(({ props }) => props.title);

export const seesTitle = (title) => waitFor(() => expect(headerTitles().at(-1)).toBe(title));

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const choose = (group, name) =>
  fireEvent.press(within(screen.getByLabelText(group)).getByRole('radio', { name }));
