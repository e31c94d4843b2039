import { setTimeout } from 'node:timers/promises';
import { fireEvent, screen, within } from '@testing-library/react-native';

const PATIENCE_MS = 30_000;

/**
 * Use this in place of `findBy` and `waitFor`. They poll on a fixed interval, and one query of the
 * whole app outlasts it, which leaves React no turn to render.
 */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(50);
    }
  }
}

export const sees = (text) => eventually(() => screen.getAllByText(text));

export const press = async (name, role = 'button') =>
  fireEvent.press(await eventually(() => screen.getByRole(role, { name })));

export const choose = (group, name) =>
  fireEvent.press(within(screen.getByLabelText(group)).getByRole('radio', { name }));
